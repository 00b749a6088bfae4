import { useNavigation } from '@react-navigation/native';
import { promotionStatusSchema, type PromotionStatus } from '@social-commerce/domain/promotions/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOwnPromotionsInfiniteQuery } from '@/api/promotions';
import { PagedList } from '@/components/lists/PagedList';
import { PROMOTE_OFFERED } from '@/components/promotions/promoteOffered';
import { PromotionRow } from '@/components/promotions/PromotionRow';
import { STATUS_TAGS } from '@/components/promotions/promotionWords';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

const FILTERS = [
  { value: 'all' as const, label: 'All' },
  ...promotionStatusSchema.options.map((value) => ({ value, label: STATUS_TAGS[value].label })),
];

export function PromotionsScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<PromotionStatus>();
  const promotions = useOwnPromotionsInfiniteQuery({ query: { status } });
  const promote = (): void => navigation.navigate('Promote');

  const empty = status ? (
    <EmptyState
      icon="campaign"
      title={`No ${status} promotions`}
      message="Any others are under All."
      action={{ label: 'Show all', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      icon="campaign"
      title="No promotions yet"
      message="A promotion shows something of yours to more people, as a sponsored card."
      action={PROMOTE_OFFERED ? { label: 'Promote something', onPress: promote } : undefined}
    />
  );
  return (
    <Screen header={<Header title="My promotions" />}>
      <View className="py-2">
        <ChipGroup
          scrollable
          label="Status"
          options={FILTERS}
          value={status ?? 'all'}
          onChange={(next) => setStatus(next === 'all' ? undefined : next)}
        />
      </View>
      <PagedList
        key={status}
        query={promotions}
        renderItem={(promotion) => <PromotionRow promotion={promotion} />}
        empty={empty}
        floatingButton={PROMOTE_OFFERED}
      />
      {PROMOTE_OFFERED && <Fab label="New promotion" onPress={promote} />}
    </Screen>
  );
}
