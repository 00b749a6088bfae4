import { z } from 'zod';

import { latestBirthDate, type CalendarDate } from './calendar';

const MINIMUM_AGE = 13;
const ADULT_AGE = 18;

export const UNDER_AGE_MESSAGE = `You must be at least ${MINIMUM_AGE} years old to join.`;

/** What a member's age allows. Only that member is ever told. */
export const abilitiesSchema = z.object({
  createAuctions: z.boolean(),
  /** Local delivery and shipping, as buyer or seller, and with them any address. */
  useDelivery: z.boolean(),
  seeAdultGoods: z.boolean(),
  pinOwnLocation: z.boolean(),
  /** Messages, shares and invitations from people whom the member has not chosen. */
  hearFromStrangers: z.boolean(),
  /** Phone numbers and links in order notes, and sending one's own without a second thought. */
  exchangeContactDetails: z.boolean(),
  /** Meeting someone without the advice to tell a trusted adult. */
  meetUnadvised: z.boolean(),
  /** Followers without approval, public posts by default, public reels, comments from anyone, being suggested. */
  reachStrangers: z.boolean(),
  seeAllPromotions: z.boolean(),
  /** Promoting a post, a reel or the store. Anyone can promote a listing. */
  promoteSelf: z.boolean(),
  getNightNotifications: z.boolean(),
});
export type Abilities = z.output<typeof abilitiesSchema>;

function everyAbility(allowed: boolean): Abilities {
  return Object.fromEntries(abilitiesSchema.keyof().options.map((name) => [name, allowed])) as Abilities;
}

const ADULT_ABILITIES = everyAbility(true);
const TEEN_ABILITIES = everyAbility(false);

export function mayJoin(birthDate: CalendarDate, today: CalendarDate): boolean {
  return birthDate <= latestBirthDate(MINIMUM_AGE, today);
}

/** Members born on or before this date are adults. Queries compare birth dates with it. */
export function adultsBornBy(today: CalendarDate): CalendarDate {
  return latestBirthDate(ADULT_AGE, today);
}

export function isTeen(birthDate: CalendarDate, today: CalendarDate): boolean {
  return birthDate > adultsBornBy(today);
}

export function abilitiesOf(birthDate: CalendarDate, today: CalendarDate): Abilities {
  return isTeen(birthDate, today) ? TEEN_ABILITIES : ADULT_ABILITIES;
}

const NIGHT_STARTS_HOUR = 22;
const NIGHT_ENDS_HOUR = 7;

export function isNight(localHour: number): boolean {
  return localHour >= NIGHT_STARTS_HOUR || localHour < NIGHT_ENDS_HOUR;
}
