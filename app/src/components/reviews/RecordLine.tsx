import type { BuyerRecord, SellerRecord } from '@social-commerce/domain/reviews/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StarRating } from '@/components/ui/StarRating';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/plural';

function countsOf(record: SellerRecord | BuyerRecord): string {
  const counts =
    'completedSales' in record
      ? [plural(record.completedSales, 'completed sale')]
      : [
          plural(record.completedOrders, 'completed order'),
          record.noShows > 0 && plural(record.noShows, 'no-show'),
        ];
  return [...counts, record.cancelledWins > 0 && plural(record.cancelledWins, 'cancelled win')]
    .filter(Boolean)
    .join(' · ');
}

/** A member's stars, over what they have completed and what they backed out of. */
export function RecordLine({ record }: { record: SellerRecord | BuyerRecord }): ReactElement {
  return (
    <View className="gap-0.5">
      {record.rating !== null && (
        <View className="flex-row flex-wrap items-center gap-x-1">
          <StarRating value={record.rating} />
          <Text variant="small" tone="secondary" tabular>
            {record.rating.toFixed(1)} ({plural(record.reviewCount, 'review')})
          </Text>
        </View>
      )}
      <Text variant="small" tone="secondary">
        {countsOf(record)}
      </Text>
    </View>
  );
}
