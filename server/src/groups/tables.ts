import type { Group, Membership } from '@social-commerce/domain/groups/schemas';
import type { Generated, GeneratedAlways } from 'kysely';

export interface GroupTables {
  groups: {
    id: string;
    name: string;
    folded_name: GeneratedAlways<string>;
    topic: Group['topic'];
    description: string;
    cover_url: string | null;
    privacy: Group['privacy'];
    owner_id: string | null;
    hidden: Generated<boolean>;
    created_at: Date;
  };
  memberships: {
    group_id: string;
    user_id: string;
    role: Membership['role'];
    state: Membership['state'];
    invited_by: string | null;
    /** An invitation that admins see as sent, and that the teen it names never learns of. */
    withheld: Generated<boolean>;
    /** When it entered its present state. */
    created_at: Date;
  };
  /** Members whom an admin removed. They have to ask before they return, even to a public group. */
  group_removals: { group_id: string; user_id: string };
}
