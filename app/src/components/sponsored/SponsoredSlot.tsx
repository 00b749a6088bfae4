import { useNavigation } from '@react-navigation/native';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TARGETS } from '@/components/promotions/promotionWords';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAppSelector } from '@/redux/hooks';

import { AdCard } from './AdCard';
import { recordAdEvent } from './adEvents';
import type { AdSheet } from './AdMenu';
import { useHideAd } from './useHideAd';

interface Props {
  ad: ServedPromotion;
  inGrid: boolean;
  onSheet: (sheet: AdSheet) => void;
}

export function SponsoredSlot({ ad, inGrid, onSheet }: Props): ReactElement {
  const navigation = useNavigation();
  const hidden = useAppSelector((state) => state.hiddenAds.includes(ad.id));
  const setHidden = useHideAd();

  function open(screen: 'Profile' | (typeof TARGETS)[keyof typeof TARGETS]['screen'], id: string): void {
    recordAdEvent(ad.viewToken, 'tap');
    navigation.navigate(screen, { id });
  }

  return (
    <View className={inGrid ? 'p-2' : 'px-4 pt-3'}>
      {hidden ? (
        <Row
          icon="visibility-off"
          title="Ad hidden"
          subtitle="You won't see it again."
          trailing={
            <Button label="Undo" variant="outline" size="sm" onPress={() => setHidden(ad.id, false)} />
          }
          className="rounded-xl border border-divider bg-card"
        />
      ) : (
        <AdCard
          advertiser={ad.advertiser}
          preview={ad.preview}
          size={inGrid ? 'low' : 'usual'}
          controls={{
            onOpen: () => open(TARGETS[ad.targetType].screen, ad.targetId),
            onAdvertiser: () => open('Profile', ad.ownerId),
            onWhy: () => onSheet('why'),
            onMore: () => onSheet('options'),
          }}
        />
      )}
    </View>
  );
}
