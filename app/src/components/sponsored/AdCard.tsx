import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Preview } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { AdArea } from './AdArea';
import { AdContent, type AdSize } from './AdContent';

interface Props {
  advertiser: MemberSummary;
  preview: Preview;
  size?: AdSize;
  /** Without them the card is a preview, in which nothing can be pressed. */
  controls?: Record<'onOpen' | 'onAdvertiser' | 'onWhy' | 'onMore', () => void>;
}

function invitationOf(preview: Preview): string {
  if (preview.type === 'listing') return preview.listing.type === 'auction' ? 'See auction' : 'See listing';
  return { post: 'See post', reel: 'Watch reel', store: 'Visit store' }[preview.type];
}

/** The one card that the reader is served, and that the advertiser and the moderator preview. */
export function AdCard({ advertiser, preview, size = 'usual', controls }: Props): ReactElement {
  return (
    <View
      role="article"
      aria-label={`Sponsored by ${advertiser.displayName}`}
      className="overflow-hidden rounded-xl border border-divider bg-card"
    >
      <View className="flex-row items-center pb-2 pl-4 pr-1 pt-3">
        <AdArea onPress={controls?.onAdvertiser} className="flex-1 flex-row items-center gap-3">
          <Avatar name={advertiser.displayName} uri={advertiser.avatarUrl} size={40} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {advertiser.displayName}
            </Text>
            <View className="flex-row items-center gap-1">
              <Icon name="campaign" size={16} color="primary" />
              <Text variant="caption" className="font-bold">
                Sponsored
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1} className="flex-1">
                · @{advertiser.handle}
              </Text>
            </View>
          </View>
        </AdArea>
        {controls && (
          <IconButton
            icon="more-horiz"
            label="More for this ad"
            color="secondary"
            onPress={controls.onMore}
          />
        )}
      </View>
      <AdArea onPress={controls?.onOpen} className="gap-3 px-4 pb-3">
        <AdContent preview={preview} size={size} />
      </AdArea>
      <View className="flex-row flex-wrap justify-between border-t border-divider">
        <AdArea onPress={controls?.onWhy} className="flex-row items-center gap-1.5 pl-4 pr-2">
          <Icon name="info-outline" size={16} color="secondary" />
          <Text variant="small" tone="secondary">
            Why this ad
          </Text>
        </AdArea>
        <AdArea onPress={controls?.onOpen} className="flex-row items-center pl-4 pr-2">
          <Text variant="small" tone="accent" className="font-bold">
            {invitationOf(preview)}
          </Text>
          <Icon name="chevron-right" size={20} color="accent" />
        </AdArea>
      </View>
    </View>
  );
}
