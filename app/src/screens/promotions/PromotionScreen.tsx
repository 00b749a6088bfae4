import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { api } from '@/api/cache';
import { usePromotionQuery } from '@/api/promotions';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { OpenTargetButton } from '@/components/promotions/OpenTargetButton';
import { PROMOTE_OFFERED } from '@/components/promotions/promoteOffered';
import { PromotionBill } from '@/components/promotions/PromotionBill';
import { PromotionResults } from '@/components/promotions/PromotionResults';
import { standingOf } from '@/components/promotions/standing';
import { StopButton } from '@/components/promotions/StopButton';
import { AdCard } from '@/components/sponsored/AdCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/redux/hooks';

export function PromotionScreen({ route }: ScreenProps<'Promotion'>): ReactElement {
  const navigation = useNavigation();
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const query = usePromotionQuery({ params: { id } });
  const shown = showableData(query);

  function nextStep(): ReactElement | undefined {
    if (!shown) return undefined;
    const { status, preview, targetType, targetId, tier, days } = shown;
    if (status === 'pending' || status === 'active') return <StopButton promotion={shown} />;
    const gone = !preview || (preview.type === 'listing' && preview.listing.status !== 'active');
    if (gone || !PROMOTE_OFFERED) return undefined;
    return (
      <Button
        label={status === 'rejected' ? 'Submit again' : 'Run again'}
        icon="replay"
        onPress={() => navigation.navigate('Promote', { targetType, targetId, tier, days: String(days) })}
      />
    );
  }

  const refresh = shown?.startsAt && (
    <IconButton
      icon="refresh"
      label="Refresh results"
      onPress={() => dispatch(api.util.invalidateTags(['promotions']))}
    />
  );
  return (
    <Screen header={<Header title="Promotion" subtitle={shown?.title} right={refresh} />} footer={nextStep()}>
      <Loaded query={query} skeleton={<Skeleton shape="card" />}>
        {(promotion) => (
          <ScrollView tabIndex={0} className="flex-1">
            <View className="gap-4 p-4">
              <Notice {...standingOf(promotion)} />
              {promotion.startsAt && <PromotionResults id={id} />}
              {promotion.preview && (
                <>
                  <AdCard advertiser={promotion.advertiser} preview={promotion.preview} size="low" />
                  <OpenTargetButton target={promotion} />
                </>
              )}
              <PromotionBill promotion={promotion} />
            </View>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
