import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { Cents } from '@social-commerce/domain/money/amount';
import type { PromotionStatus } from '@social-commerce/domain/promotions/schemas';
import type { EndReason, TargetType, Tier } from '@social-commerce/domain/promotions/terms';
import type { Generated, Selectable } from 'kysely';

export interface PromotionTables {
  promotions: {
    id: string;
    owner_id: string;
    target_type: TargetType;
    target_id: string;
    title: string;
    tier: Tier;
    days: number;
    /** As it stood when the promotion was submitted. */
    price_per_day: Cents;
    currency: string;
    status: Generated<PromotionStatus>;
    teen_safe: Generated<boolean>;
    hidden: Generated<boolean>;
    revision: Generated<number>;
    /** What triggers saw happen to the target or its owner, until it is settled. */
    changes: Generated<(EndReason | 'edited' | 'younger')[]>;
    end_reason: EndReason | null;
    reason: string | null;
    /** The first approval. `starts_at` moves on from it by each later wait for review. */
    approved_at: Date | null;
    starts_at: Date | null;
    /** When an active promotion will end, or when any other last stopped running. */
    ends_at: Date | null;
    /** Since when reports or a suspension have kept it from being shown, and for how long before that. */
    held_since: Date | null;
    held_ms: Generated<number>;
    queued_at: Date;
    created_at: Date;
  };
  promotion_events: {
    /** One card in one slot. */
    serving_id: string;
    type: 'view' | 'tap';
    promotion_id: string;
    viewer_id: string | null;
    /** Tells one promotion's readers apart, so that its reach outlasts their accounts. */
    reader: string;
    day: CalendarDate;
    created_at: Date;
  };
  hidden_promotions: { user_id: string; promotion_id: string; created_at: Date };
}

export type StoredPromotion = Selectable<PromotionTables['promotions']>;
