import { z } from 'zod';

export const orderStatusSchema = z.enum(
  ['placed', 'accepted', 'ready', 'delivered', 'completed', 'cancelled'],
  'This is not an order status.',
);
export type OrderStatus = z.output<typeof orderStatusSchema>;

export const partySchema = z.enum(['buyer', 'seller'], 'Choose buyer or seller.');
export type Party = z.output<typeof partySchema>;

export const actorSchema = z.enum([...partySchema.options, 'moderator', 'timer']);
export type Actor = z.output<typeof actorSchema>;

export interface Step {
  from: OrderStatus;
  to: OrderStatus;
  by: Actor;
  needsReason?: true;
  /** The timer takes its step once the status has stood this long. */
  afterDays?: number;
}

const LAPSE_DAYS = 14;

/** Every way that an order can move. */
export const STEPS: readonly Step[] = [
  { from: 'placed', to: 'accepted', by: 'seller' },
  { from: 'placed', to: 'cancelled', by: 'buyer' },
  { from: 'placed', to: 'cancelled', by: 'seller' },
  { from: 'placed', to: 'cancelled', by: 'timer', afterDays: LAPSE_DAYS },
  { from: 'accepted', to: 'ready', by: 'seller' },
  { from: 'accepted', to: 'cancelled', by: 'seller', needsReason: true },
  { from: 'accepted', to: 'cancelled', by: 'timer', afterDays: LAPSE_DAYS },
  { from: 'ready', to: 'delivered', by: 'seller' },
  { from: 'ready', to: 'cancelled', by: 'seller', needsReason: true },
  { from: 'ready', to: 'cancelled', by: 'moderator' },
  { from: 'ready', to: 'completed', by: 'moderator' },
  { from: 'delivered', to: 'completed', by: 'buyer' },
  { from: 'delivered', to: 'completed', by: 'timer', afterDays: 7 },
];

export const WARNING_DAYS = 2;

/** Sent once, when the status has stood this long. A ready order may be in the post, so it never lapses. */
export const REMINDERS: readonly { status: OrderStatus; afterDays: number; to: readonly Party[] }[] = [
  { status: 'placed', afterDays: LAPSE_DAYS - WARNING_DAYS, to: ['buyer', 'seller'] },
  { status: 'accepted', afterDays: LAPSE_DAYS - WARNING_DAYS, to: ['buyer', 'seller'] },
  { status: 'ready', afterDays: LAPSE_DAYS, to: ['seller'] },
];

export function findStep(from: OrderStatus, to: OrderStatus, by: Actor): Step | undefined {
  return STEPS.find((step) => step.from === from && step.to === to && step.by === by);
}

/** The step that takes the order on towards completion, if it is this party's turn. */
export function forwardStep(from: OrderStatus, by: Party): Step | undefined {
  return STEPS.find((step) => step.from === from && step.by === by && step.to !== 'cancelled');
}

/** Stock is taken on entering these statuses, and the exact pin is shown while in them. */
export function isAgreed(status: OrderStatus): boolean {
  return status !== 'placed' && status !== 'cancelled';
}

export function otherParty(party: Party): Party {
  return party === 'buyer' ? 'seller' : 'buyer';
}

export const NO_SHOW_REASON = "Buyer didn't show";

/** Reads the reason however it was spelled: "no_show", "No-show", "buyer did not show up". */
export function meansNoShow(reason: string): boolean {
  return /^(the)?(buyer)?(noshow|did(nt|not)show(up)?)$/.test(reason.toLowerCase().replace(/[^a-z]/g, ''));
}
