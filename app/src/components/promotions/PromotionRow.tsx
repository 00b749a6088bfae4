import { useNavigation } from '@react-navigation/native';
import type { Promotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/plural';

import { coverOf, STATUS_TAGS, termsLine } from './promotionWords';
import { TargetRow } from './TargetRow';

export function PromotionRow({ promotion }: { promotion: Promotion }): ReactElement {
  const navigation = useNavigation();
  const { id, status, stats, reason } = promotion;
  return (
    <TargetRow
      type={promotion.targetType}
      cover={coverOf(promotion.preview)}
      title={promotion.title}
      subtitle={termsLine(promotion)}
      onPress={() => navigation.navigate('Promotion', { id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <Tag {...STATUS_TAGS[status]} />
        {status === 'active' && promotion.underReview && <Tag tone="warning" label="Under review" />}
        {promotion.startsAt && (
          <Text variant="small" tabular>
            {plural(stats.views, 'view')} · {plural(stats.taps, 'tap')}
          </Text>
        )}
      </View>
      {reason ? (
        <Text variant="small" numberOfLines={2} className="pt-1">
          {reason}
        </Text>
      ) : null}
    </TargetRow>
  );
}
