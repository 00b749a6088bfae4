import type { Generated } from 'kysely';

export interface ReelTables {
  reels: {
    id: string;
    author_id: string;
    video_url: string;
    thumb_url: string | null;
    duration_sec: number;
    caption: string;
    hidden: Generated<boolean>;
    created_at: Date;
  };
}
