import type { Preview } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { Evidence } from '@/components/desk/Evidence';

/** What a tap on the card leads to. A moderator whom the advertiser has blocked can see it nowhere else. */
export function BehindTheCard({ preview }: { preview: Preview }): ReactElement | null {
  if (preview.type === 'reel') return <Evidence videoUrl={preview.videoUrl} />;
  if (preview.type !== 'listing') return null;
  const { description, photoUrls } = preview.listing;
  if (!description && photoUrls.length < 2) return null;
  return <Evidence text={description} imageUrls={photoUrls.slice(1)} />;
}
