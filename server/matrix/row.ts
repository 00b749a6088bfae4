import type { Belongings, World } from './world';

/**
 * The owner made, or is a party to, what a row is about. The stranger is an adult whom nobody follows. The
 * owner has blocked `blocked`. The teen is 14 or 15. The moderator is otherwise a stranger.
 */
export const ACTORS = [
  'stranger',
  'owner',
  'blocked',
  'teen',
  'suspended',
  'moderator',
  'signedOut',
] as const;
export type Actor = (typeof ACTORS)[number];

/** The route's own success status, or a frame that draws no error. */
export const OK = 'ok';
export type Verdict = typeof OK | number;
export type Verdicts = Record<Actor, Verdict>;

export interface Call {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** A frame's fields go here too. */
  body?: Record<string, unknown>;
  file?: Buffer;
}

export interface Row {
  /** Such as `GET /listings/:id`, or `FRAME auction.watch`. */
  route: string;
  about: string;
  verdicts: Verdicts;
  call(world: World, own: Belongings): Call;
}

export function row(route: string, about: string, verdicts: Verdicts, call: Row['call'] = () => ({})): Row {
  return { route, about, verdicts, call };
}

export function at({ id }: { id: string }, body?: Call['body']): Call {
  return { params: { id }, body };
}

export function members(verdict: Verdict, exceptions: Partial<Verdicts> = {}): Verdicts {
  const active = { stranger: verdict, owner: verdict, blocked: verdict, teen: verdict, moderator: verdict };
  return { ...active, suspended: 403, signedOut: 401, ...exceptions };
}

export const MEMBERS = members(OK);
export const EVEN_SUSPENDED = members(OK, { suspended: OK });
export const ANYONE = members(OK, { suspended: OK, signedOut: OK });
export const MODERATORS = members(403, { moderator: OK });
/** The owner's public things, which a block hides. */
export const UNBLOCKED = members(OK, { blocked: 404 });
export const ADULTS = members(OK, { blocked: 404, teen: 404 });
/** Others can see it, and may not do this to it. */
export const OWNER_ACTS = members(403, { owner: OK, blocked: 404 });
/** Others can't tell that it exists. */
export const OWNER_SEES = members(404, { owner: OK });
export const NOBODY_SEES = members(404);
