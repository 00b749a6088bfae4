import type { Review } from '@social-commerce/domain/reviews/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { StarRating } from '@/components/ui/StarRating';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';

export function ReviewRow({ review: { author, stars, text, createdAt } }: { review: Review }): ReactElement {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <Avatar name={author.displayName} uri={author.avatarUrl} size={40} />
      <View className="flex-1 gap-1">
        <Text variant="strong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StarRating value={stars} />
          <Text variant="caption" tone="secondary">
            {formatDay(createdAt)}
          </Text>
        </View>
        {text ? <Text>{text}</Text> : null}
      </View>
    </View>
  );
}
