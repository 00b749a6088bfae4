import type { Generated, GeneratedAlways } from 'kysely';

export interface CommentTables {
  /** Each belongs to a post or to a reel. */
  comments: {
    id: string;
    post_id: string | null;
    reel_id: string | null;
    author_id: string;
    parent_id: string | null;
    /** The parent's id for a reply, and otherwise its own. */
    thread_id: GeneratedAlways<string>;
    text: string;
    hidden: Generated<boolean>;
    created_at: Date;
  };
}
