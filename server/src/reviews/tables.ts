import type { Party } from '@social-commerce/domain/orders/steps';
import type { Generated } from 'kysely';

export interface ReviewTables {
  reviews: {
    id: string;
    order_id: string;
    author_id: string;
    subject_id: string;
    subject_role: Party;
    stars: number;
    text: string;
    /** Sealed until the other side writes too, or `shows_by` passes. */
    shown: Generated<boolean>;
    shows_by: Date;
    created_at: Date;
  };
}
