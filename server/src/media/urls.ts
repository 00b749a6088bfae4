import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';

const URL_PREFIX = `${API_PREFIX}/media/`;

export function urlOfKey(key: string): string {
  return URL_PREFIX + key;
}

/** Every stored file behind one upload's URL. */
export function keysOfUrl(url: string): string[] {
  const key = url.slice(URL_PREFIX.length);
  return key.endsWith('.jpg') ? [key, thumbnailUrl(key)] : [key];
}
