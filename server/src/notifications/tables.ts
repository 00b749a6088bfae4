import type { NotificationKind, NotificationTarget } from '@social-commerce/domain/notifications/kinds';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: string;
    user_id: string;
    kind: NotificationKind;
    title: string;
    body: string;
    target_type: NotificationTarget['type'];
    target_id: string;
    actor_id: string | null;
    listing_id: string | null;
    collapse_key: string | null;
    read: Generated<boolean>;
    created_at: Date;
  };
}
