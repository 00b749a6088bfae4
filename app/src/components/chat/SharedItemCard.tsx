import { StackActions, useNavigation } from '@react-navigation/native';
import type { Message, SharedCard } from '@social-commerce/domain/chat/schemas';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { offerLabel } from '@/components/market/priceLabel';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Tappable } from '@/platform/Tappable';

const LOOKS = {
  post: { screen: 'Post', icon: 'article' },
  reel: { screen: 'Reel', icon: 'movie' },
  listing: { screen: 'Listing', icon: 'storefront' },
} as const;

const FRAME = 'w-72 max-w-[90%] flex-row items-center gap-3 rounded-2xl border border-divider bg-card p-2';

function offerLine({ type, status, amount, currency }: NonNullable<SharedCard['offer']>): string {
  if (status !== 'active') return status === 'sold_out' ? 'Sold out' : 'Ended';
  return offerLabel({ type, price: amount, currency }) + (type === 'auction' ? ' · Auction' : '');
}

export function SharedItemCard({
  shared: { type, card },
}: {
  shared: NonNullable<Message['shared']>;
}): ReactElement {
  const navigation = useNavigation();
  if (!card) {
    return (
      <View className={`${FRAME} p-3`}>
        <Icon name="visibility-off" size={20} color="secondary" />
        <Text variant="small" tone="secondary" className="flex-1">{`This ${type} isn't available.`}</Text>
      </View>
    );
  }
  const { screen, icon } = LOOKS[type];
  return (
    <Tappable
      role="button"
      onPress={() => navigation.dispatch(StackActions.push(screen, { id: card.id }))}
      className={`${FRAME} active:opacity-70`}
    >
      <Picture
        uri={card.imageUrl && thumbnailUrl(card.imageUrl)}
        fallbackIcon={icon}
        className="h-20 w-20 rounded-xl"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="secondary" numberOfLines={1}>{`${screen} · ${card.byline}`}</Text>
        {card.text ? (
          <Text variant="small" numberOfLines={card.offer ? 2 : 3}>
            {card.text}
          </Text>
        ) : null}
        {card.offer && (
          <Text variant="small" tabular className="font-bold">
            {offerLine(card.offer)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
