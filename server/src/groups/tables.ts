import type { Generated } from 'kysely';

export interface GroupTables {
  groups: {
    id: string;
    name: string;
    topic: string;
    description: string;
    cover_url: string | null;
    privacy: 'public' | 'private';
    owner_id: string | null;
    hidden: Generated<boolean>;
    created_at: Date;
  };
  memberships: {
    group_id: string;
    user_id: string;
    role: 'admin' | 'member';
    state: 'invited' | 'requested' | 'active';
    created_at: Date;
  };
}
