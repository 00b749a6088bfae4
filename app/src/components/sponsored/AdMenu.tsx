import { useNavigation } from '@react-navigation/native';
import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useReport } from '@/hooks/useReport';
import { useMe } from '@/hooks/useSession';

import { useHideAd } from './useHideAd';

export type AdSheet = 'options' | 'why';

interface Props {
  ad: ServedPromotion;
  sheet: AdSheet;
  onSheet: (sheet: AdSheet | undefined) => void;
}

export function AdMenu({ ad, sheet, onSheet }: Props): ReactElement {
  const navigation = useNavigation();
  const isOwn = useMe().id === ad.ownerId;
  const setHidden = useHideAd();
  const report = useReport();
  const close = (): void => onSheet(undefined);

  function hide(): void {
    close();
    setHidden(ad.id, true);
  }

  if (sheet === 'why') {
    return (
      <Sheet open onClose={close} title="Why this ad">
        {ad.why.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        <Button label="Hide this ad" icon="visibility-off" variant="outline" onPress={hide} />
      </Sheet>
    );
  }
  return (
    <ActionSheet
      open
      onClose={close}
      title={isOwn ? 'Your ad' : `Ad by ${ad.advertiser.displayName}`}
      actions={[
        isOwn && {
          label: 'See results',
          description: "Your own views and taps don't count.",
          icon: 'bar-chart',
          onPress: () => navigation.navigate('Promotion', { id: ad.id }),
        },
        {
          label: 'Hide this ad',
          description: isOwn ? 'Others go on seeing it.' : "You won't see it again.",
          icon: 'visibility-off',
          onPress: hide,
        },
        !isOwn && {
          label: 'Report this ad',
          icon: 'outlined-flag',
          destructive: true,
          onPress: () => report({ targetType: 'promotion', targetId: ad.id }),
        },
      ]}
    />
  );
}
