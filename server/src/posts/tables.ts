import type { Generated } from 'kysely';

export interface PostTables {
  posts: {
    id: string;
    author_id: string;
    group_id: string | null;
    text: string;
    media_urls: string[];
    visibility: 'public' | 'followers';
    hidden: Generated<boolean>;
    created_at: Date;
  };
}
