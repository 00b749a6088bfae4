import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import { SOCKET_PATH } from '@social-commerce/domain/socket/frames';

import { serverOrigin } from '@/platform/serverOrigin';

/** The server's own URLs may be relative, and a phone has no page to resolve them against. */
export function serverUrl(url: string): string {
  return url.startsWith('/') ? serverOrigin() + url : url;
}

/** Where an image or a video that the server named can be loaded from. */
export function mediaUri(url: string): string {
  return serverUrl(url);
}

/** The address of a screen, such as `/listings/ID`, that anyone can open in a browser. */
export function publicLink(path: string): string {
  return serverUrl(path);
}

export function socketUrl(): string {
  return serverUrl(API_PREFIX + SOCKET_PATH).replace(/^http/i, 'ws');
}
