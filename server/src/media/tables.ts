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
  };
}
