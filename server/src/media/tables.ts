import type { MediaKind } from '@social-commerce/domain/media/schemas';

export interface MediaTables {
  uploads: {
    id: string;
    owner_id: string;
    kind: MediaKind;
    /** Null, like the measurements, until the file has arrived. */
    url: string | null;
    width: number | null;
    height: number | null;
    duration_sec: number | null;
    created_at: Date;
    seen_in_use_at: Date | null;
  };
  /** Files that no upload holds, waiting for the sweep. */
  discarded_media: { url: string; keep_until: Date };
}
