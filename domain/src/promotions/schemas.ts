import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { clientIdSchema, idSchema, plainText, timestampSchema } from '../api/fields';
import { listingSchema } from '../listings/schemas';
import { amountSchema } from '../money/amount';
import { endReasonSchema, MAX_PROMOTION_DAYS, targetTypeSchema, tierSchema } from './terms';

export const promotionStatusSchema = z.enum(
  ['pending', 'active', 'rejected', 'ended'],
  'Choose pending, active, rejected or ended.',
);
export type PromotionStatus = z.output<typeof promotionStatusSchema>;

export const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type Target = z.output<typeof targetSchema>;

const DAYS_PROBLEM = `Choose 1 to ${MAX_PROMOTION_DAYS} days.`;

export const newPromotionSchema = targetSchema.extend({
  tier: tierSchema,
  days: z.int(DAYS_PROBLEM).min(1, DAYS_PROBLEM).max(MAX_PROMOTION_DAYS, DAYS_PROBLEM),
  clientId: clientIdSchema,
});
export type NewPromotion = z.output<typeof newPromotionSchema>;

/** What a card draws of its target. The advertiser, the moderator and the reader all get the same. */
const previewSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('post'), text: z.string(), mediaUrls: z.array(z.string()) }),
  z.object({
    type: z.literal('reel'),
    caption: z.string(),
    videoUrl: z.string(),
    thumbUrl: z.string().nullable(),
    durationSec: z.int(),
  }),
  z.object({ type: z.literal('listing'), listing: listingSchema }),
  z.object({
    type: z.literal('store'),
    name: z.string(),
    description: z.string(),
    logoUrl: z.string().nullable(),
  }),
]);
export type Preview = z.output<typeof previewSchema>;

/** All that the Promote screen needs. */
export const quoteSchema = targetSchema.extend({
  advertiser: memberSummarySchema,
  preview: previewSchema,
  currency: z.string(),
  pricesPerDay: z.record(tierSchema, amountSchema),
  /** The target's pending or active promotion. It can have only one at a time. */
  openPromotionId: idSchema.nullable(),
  guardianMustAgree: z.boolean(),
});
export type Quote = z.output<typeof quoteSchema>;

const identitySchema = targetSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  advertiser: memberSummarySchema,
  tier: tierSchema,
  days: z.int(),
  status: promotionStatusSchema,
});

/** A promotion as one reader was served it, in one slot. */
const servedPromotionSchema = identitySchema.extend({
  preview: previewSchema,
  startsAt: timestampSchema,
  /** A cached card is not shown from this time on. */
  endsAt: timestampSchema,
  /** Unique to this slot, and good for one view and one tap by this reader. */
  viewToken: z.string(),
  /** The sentences of "Why this ad". */
  why: z.array(z.string()),
});
export type ServedPromotion = z.output<typeof servedPromotionSchema>;

export const sponsoredItemSchema = z.object({
  kind: z.literal('sponsored'),
  promotion: servedPromotionSchema,
});
export type SponsoredItem = z.output<typeof sponsoredItemSchema>;

const statsSchema = z.object({ views: z.int(), reach: z.int(), taps: z.int() });

/** For its owner and for moderators. */
export const promotionSchema = identitySchema.extend({
  /** The target's title or first words. It outlasts the target. */
  title: z.string(),
  /** Null once the target is removed. */
  preview: previewSchema.nullable(),
  /** Set on a pending promotion too, when an edit sent it back for review. */
  startsAt: timestampSchema.nullable(),
  /** When an active one will end, or when one that ran and is over stopped. */
  endsAt: timestampSchema.nullable(),
  endReason: endReasonSchema.nullable(),
  /** The moderator's words, after a rejection or a stop. */
  reason: z.string().nullable(),
  teenSafe: z.boolean(),
  /** Reports have hidden the ad or its target, so it is not being shown. */
  underReview: z.boolean(),
  /** Rises with each edit of what the card shows. */
  revision: z.int(),
  currency: z.string(),
  pricePerDay: amountSchema,
  /** What all its days cost. */
  total: amountSchema,
  /** Leaves out the time that it was in review, hidden by reports, or its owner was suspended. */
  daysRun: z.int(),
  /** What the days run so far cost. */
  amount: amountSchema,
  stats: statsSchema,
  createdAt: timestampSchema,
});
export type Promotion = z.output<typeof promotionSchema>;

/** Bids, orders and follows count when they come within a day of that member's tap. */
const figuresSchema = statsSchema.extend({ bids: z.int(), orders: z.int(), follows: z.int() });
export type Figures = z.output<typeof figuresSchema>;

export const resultsSchema = z.object({
  totals: figuresSchema,
  /** Each local date of the run so far, oldest first, with no gaps. A person is reached on their first day. */
  days: z.array(figuresSchema.extend({ date: z.iso.date() })),
});
export type Results = z.output<typeof resultsSchema>;

export const queuedPromotionSchema = promotionSchema.extend({
  /** The advertiser is under 18. */
  guardianMustAgree: z.boolean(),
  /** A listing that teens never see, whatever the moderator marks. */
  adultGoods: z.boolean(),
});
export type QueuedPromotion = z.output<typeof queuedPromotionSchema>;

export const MAX_REASON_CHARACTERS = 300;

export const promotionReviewSchema = z
  .object({
    decision: z.enum(['approve', 'reject'], 'Choose approve or reject.'),
    teenSafe: z.boolean('Send true or false.').default(false),
    reason: plainText(MAX_REASON_CHARACTERS).optional(),
    /** The revision that the moderator looked at. An approval is refused if it has been edited since. */
    revision: z.int('Send a whole number.').optional(),
  })
  .refine(({ decision, reason }) => decision === 'approve' || reason !== '', {
    path: ['reason'],
    error: 'Tell the advertiser why.',
  });
export type PromotionReview = z.output<typeof promotionReviewSchema>;

export const billSchema = promotionSchema
  .pick({
    id: true,
    advertiser: true,
    title: true,
    targetType: true,
    tier: true,
    status: true,
    endsAt: true,
    days: true,
    daysRun: true,
    currency: true,
    pricePerDay: true,
    amount: true,
  })
  .extend({ email: z.string(), guardianMustAgree: z.boolean(), approvedAt: timestampSchema });
export type Bill = z.output<typeof billSchema>;
