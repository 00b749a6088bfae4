import { randomBytes } from 'node:crypto';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import type { Me, SignedIn } from '@social-commerce/domain/accounts/schemas';
import { mediaEndpoints } from '@social-commerce/domain/media/endpoints';
import type { MediaKind, UploadedMedia } from '@social-commerce/domain/media/schemas';
import sharp from 'sharp';

import { Client } from './client';
import { TestSocket } from './socket';

export const PASSWORD = 'a long test password';

export interface MemberDetails {
  displayName?: string;
  handle?: string;
  email?: string;
  birthDate?: string;
}

export function picture(background = 'teal', width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A signed-in member. Like the app, it refreshes its token after a 401, so tests can move the clock. */
export class Member extends Client {
  readonly id: string;
  readonly user: Me;
  readonly email: string;
  readonly password = PASSWORD;
  refreshToken: string;
  private refreshing?: Promise<boolean>;

  constructor(url: string, { user, accessToken, refreshToken }: SignedIn) {
    super(url);
    this.id = user.id;
    this.user = user;
    this.email = user.email;
    this.accessToken = accessToken;
    this.refreshToken = refreshToken;
  }

  static async signUp(url: string, details: MemberDetails = {}) {
    const handle = details.handle ?? `m${randomBytes(6).toString('hex')}`;
    const body = {
      email: `${handle}@example.com`,
      displayName: `Member ${handle}`,
      birthDate: '1990-05-17',
      ...details,
      handle,
      password: PASSWORD,
    };
    return new Member(url, await new Client(url).call(accountEndpoints.signUp, { body }));
  }

  /** The same member in a new sign-in, on this server or another. */
  async signInAgain(url = this.url) {
    const body = { email: this.user.email, password: PASSWORD };
    return new Member(url, await new Client(url).call(accountEndpoints.signIn, { body }));
  }

  override async fetch(path: string, init?: RequestInit) {
    const response = await super.fetch(path, init);
    return response.status === 401 && (await this.refresh()) ? super.fetch(path, init) : response;
  }

  private refresh() {
    return (this.refreshing ??= new Client(this.url)
      .attempt(accountEndpoints.refresh, { body: { refreshToken: this.refreshToken } })
      .then(({ status, body }) => status === 200 && Boolean(Object.assign(this, body)))
      .finally(() => (this.refreshing = undefined)));
  }

  /** A socket that is signed in and ready. */
  async socket() {
    await this.call(accountEndpoints.me);
    const socket = await TestSocket.open(this.url);
    socket.send({ type: 'auth', token: this.accessToken });
    await socket.next('ready');
    return socket;
  }

  async sendFile(bytes: Uint8Array, kind: MediaKind = 'image') {
    const contentType = kind === 'image' ? 'image/jpeg' : 'video/mp4';
    const { uploadUrl } = await this.call(mediaEndpoints.startUpload, {
      body: { kind, contentType, bytes: bytes.length },
    });
    return this.fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': contentType }, body: bytes });
  }

  /** Uploads the bytes, or else a small picture. */
  async upload(bytes?: Uint8Array, kind: MediaKind = 'image') {
    const response = await this.sendFile(bytes ?? (await picture().jpeg().toBuffer()), kind);
    if (!response.ok) throw new Error(`The upload answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as UploadedMedia;
  }
}
