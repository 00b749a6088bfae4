import { formatMoney } from '@social-commerce/domain/money/amount';
import type { PromotionReview, QueuedPromotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AdCard } from '@/components/sponsored/AdCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';
import { formatDayAndClock } from '@/lib/dates';

import { BehindTheCard } from './BehindTheCard';
import { OpenTargetButton } from './OpenTargetButton';
import { termsLine } from './promotionWords';

interface Props {
  promotion: QueuedPromotion;
  onDecide: (decision: PromotionReview['decision']) => void;
}

export function QueuedAd({ promotion, onDecide }: Props): ReactElement {
  const { advertiser, preview } = promotion;
  const isOwn = useMe().id === promotion.ownerId;
  const cautions = [
    promotion.startsAt && 'Edited since approval',
    promotion.guardianMustAgree && 'A guardian must agree to the bill',
    promotion.adultGoods && 'Adult goods',
    promotion.underReview && 'Hidden by reports',
  ];
  return (
    <View role="group" aria-label={promotion.title} className="gap-3 border-b border-divider p-4">
      <View className="gap-1">
        <Text variant="strong">{termsLine(promotion)}</Text>
        <Text variant="small" tone="secondary">
          {formatMoney(promotion.total, promotion.currency)} · sent {formatDayAndClock(promotion.createdAt)}
        </Text>
        {cautions.map((label) => (label ? <Tag key={label} tone="warning" label={label} /> : null))}
      </View>
      {preview && <AdCard advertiser={advertiser} preview={preview} size="whole" />}
      {preview && <BehindTheCard key={promotion.id} preview={preview} />}
      {preview && <OpenTargetButton target={promotion} />}
      {isOwn ? (
        <Notice message="This one is yours, so another moderator must review it." />
      ) : (
        <View className="flex-row gap-2">
          <Button label="Reject" variant="outline" className="flex-1" onPress={() => onDecide('reject')} />
          <Button label="Approve" className="flex-1" onPress={() => onDecide('approve')} />
        </View>
      )}
    </View>
  );
}
