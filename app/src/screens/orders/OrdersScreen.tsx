import type { ReactElement } from 'react';

import { useOrdersInfiniteQuery } from '@/api/orders';
import { PagedList } from '@/components/lists/PagedList';
import { OrderRow } from '@/components/orders/OrderRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopTabs } from '@/components/ui/TopTabs';
import type { ScreenProps } from '@/navigation/types';

const TABS = [
  { value: 'buyer', label: 'Buying' },
  { value: 'seller', label: 'Selling' },
] as const;

export function OrdersScreen({ route, navigation }: ScreenProps<'Orders'>): ReactElement {
  const role = route.params?.role === 'seller' ? 'seller' : 'buyer';
  const orders = useOrdersInfiniteQuery({ query: { role } });

  const empty =
    role === 'buyer' ? (
      <EmptyState
        icon="shopping-bag"
        title="Nothing bought yet"
        message="Win an auction, and its order shows here."
        action={{
          label: 'Browse the Market',
          onPress: () => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
        }}
      />
    ) : (
      <EmptyState
        icon="sell"
        title="Nothing sold yet"
        message="When something of yours sells, its order shows here."
        action={{ label: 'Create listing', onPress: () => navigation.navigate('ListingForm') }}
      />
    );

  return (
    <Screen header={<Header title="Orders" />}>
      <TopTabs tabs={TABS} value={role} onChange={(next) => navigation.setParams({ role: next })} />
      <PagedList
        key={role}
        query={orders}
        header={
          <Text variant="small" tone="secondary" className="px-4 py-3">
            No money moves in the app. Buyer and seller settle it at handover.
          </Text>
        }
        renderItem={(order) => <OrderRow order={order} buying={role === 'buyer'} />}
        empty={empty}
      />
    </Screen>
  );
}
