import { z } from 'zod';

import type { Abilities } from '../age/policy';
import { toAmount, toCents } from '../money/amount';

export const MAX_PROMOTION_DAYS = 30;
/** One sponsored card follows each run of this many organic items. */
export const ORGANIC_RUN = 8;
/** Once a person has viewed a promotion this often in a day, it gives way to others. */
export const DAILY_VIEWS = 3;
/** A view is this much of the card on screen, for this long. */
export const VIEW_RULE = { percentVisible: 50, ms: 1000 } as const;

const DAY_MS = 86_400_000;

export const tierSchema = z.enum(['small', 'medium', 'large'], 'Choose small, medium or large.');
export type Tier = z.output<typeof tierSchema>;

/** How often a promotion of each tier is shown, beside the others. */
export const TIER_SHARES: Record<Tier, number> = { small: 1, medium: 3, large: 8 };

export const targetTypeSchema = z.enum(
  ['post', 'reel', 'listing', 'store'],
  'Promote a post, a reel, a listing or your store.',
);
export type TargetType = z.output<typeof targetTypeSchema>;

export const LISTINGS_ONLY_MESSAGE =
  'Until you are 18 you can promote your listings, but not your posts, reels or store.';

export function mayPromote(abilities: Abilities, type: TargetType): boolean {
  return type === 'listing' || abilities.promoteSelf;
}

export function priceFor(pricePerDay: string, days: number): string {
  return toAmount(toCents(pricePerDay) * days);
}

export function endOfRun(startsAt: Date, days: number): Date {
  return new Date(startsAt.getTime() + days * DAY_MS);
}

/** Each 24 hours that began is billed, and never more than were ordered. */
export function daysBilled(ranMs: number, days: number): number {
  return Math.max(0, Math.min(days, Math.ceil(ranMs / DAY_MS)));
}

export const endReasonSchema = z.enum([
  'finished',
  'withdrawn',
  'stopped',
  'sold',
  'auction_ended',
  'removed',
  'not_public',
  'account',
  'moderator',
]);
export type EndReason = z.output<typeof endReasonSchema>;

export const END_REASON_TEXT: Record<EndReason, string> = {
  finished: 'It ran for all its days.',
  withdrawn: 'You withdrew it during review.',
  stopped: 'You stopped it early.',
  sold: 'The item sold out.',
  auction_ended: 'The auction ended.',
  removed: 'What it promoted was removed.',
  not_public: 'What it promoted is no longer public.',
  account: 'Your account can no longer run it.',
  moderator: 'A moderator stopped it.',
};
