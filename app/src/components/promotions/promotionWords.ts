import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Preview, Promotion, PromotionStatus } from '@social-commerce/domain/promotions/schemas';
import type { TargetType, Tier } from '@social-commerce/domain/promotions/terms';

import type { IconName } from '@/components/ui/Icon';
import type { TagTone } from '@/components/ui/Tag';
import { plural } from '@/lib/plural';
import type { ScreenName } from '@/navigation/types';

export const TARGETS = {
  post: { label: 'Post', screen: 'Post', icon: 'article' },
  reel: { label: 'Reel', screen: 'Reel', icon: 'movie' },
  listing: { label: 'Listing', screen: 'Listing', icon: 'sell' },
  store: { label: 'Store', screen: 'Store', icon: 'storefront' },
} as const satisfies Record<TargetType, { label: string; screen: ScreenName; icon: IconName }>;

export const TIER_LABELS: Record<Tier, string> = { small: 'Small', medium: 'Medium', large: 'Large' };

export const STATUS_TAGS: Record<PromotionStatus, { label: string; tone: TagTone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** "Listing · Medium · 7 days" */
export function termsLine({
  targetType,
  tier,
  days,
}: Pick<Promotion, 'targetType' | 'tier' | 'days'>): string {
  return [TARGETS[targetType].label, TIER_LABELS[tier], plural(days, 'day')].join(' · ');
}

export function coverOf(preview: Preview | null): string | null {
  if (!preview) return null;
  if (preview.type === 'reel') return preview.thumbUrl;
  if (preview.type === 'store') return preview.logoUrl;
  const [first] = preview.type === 'post' ? preview.mediaUrls : preview.listing.photoUrls;
  return first ? thumbnailUrl(first) : null;
}
