import type { Me } from '@social-commerce/domain/accounts/schemas';
import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { NotificationKind } from '@social-commerce/domain/notifications/kinds';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    handle: string;
    password_hash: string;
    display_name: string;
    folded_name: GeneratedAlways<string>;
    birth_date: CalendarDate;
    avatar_url: string | null;
    bio: Generated<string>;
    status: Generated<Me['status']>;
    is_moderator: Generated<boolean>;
    approve_followers: Generated<boolean>;
    push_token: string | null;
    muted_kinds: Generated<NotificationKind[]>;
    age_note_read: Me['ageNote'];
    came_of_age_for: CalendarDate | null;
    created_at: Date;
  };
  sign_ins: { id: string; user_id: string; expires_at: Date };
  refresh_tokens: { token_hash: string; sign_in_id: string; used_at: Date | null };
  reset_codes: { user_id: string; code_hash: string; expires_at: Date };
  secrets: { name: string; value: Buffer };
  attempt_counts: { key_hash: string; attempts: number; resets_at: Date };
  client_requests: { user_id: string; route: string; client_id: string; created_id: string };
}
