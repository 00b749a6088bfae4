import { orderStatusSchema } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOrderBundlesInfiniteQuery } from '@/api/orders';
import { PagedList } from '@/components/lists/PagedList';
import { BundleCard } from '@/components/orders/BundleCard';
import { NoOrders } from '@/components/orders/NoOrders';
import { OrderRow } from '@/components/orders/OrderRow';
import { STATUS_TAGS } from '@/components/orders/orderWords';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import type { ScreenProps } from '@/navigation/types';

const TABS = [
  { value: 'buyer', label: 'Buying' },
  { value: 'seller', label: 'Selling' },
] as const;

const FILTERS = [
  { value: 'all' as const, label: 'All' },
  ...orderStatusSchema.options.map((value) => ({ value, label: STATUS_TAGS[value].label })),
];

export function OrdersScreen({ route, navigation }: ScreenProps<'Orders'>): ReactElement {
  const role = route.params?.role === 'seller' ? 'seller' : 'buyer';
  const status = orderStatusSchema.safeParse(route.params?.status).data;
  const bundles = useOrderBundlesInfiniteQuery({ query: { role, status } });

  return (
    <Screen header={<Header title="Orders" />}>
      <TopTabs tabs={TABS} value={role} onChange={(next) => navigation.setParams({ role: next })} />
      <View className="py-2">
        <ChipGroup
          scrollable
          label="Status"
          options={FILTERS}
          value={status ?? 'all'}
          onChange={(next) => navigation.setParams({ status: next === 'all' ? undefined : next })}
        />
      </View>
      <PagedList
        key={`${role}/${status}`}
        query={bundles}
        renderItem={({ id, orders: [first, ...rest] }) => {
          if (!first) return null;
          if (rest.length === 0) return <OrderRow order={first} role={role} />;
          return <BundleCard key={id} orders={[first, ...rest]} role={role} />;
        }}
        empty={
          <NoOrders
            role={role}
            status={status}
            onShowAll={() => navigation.setParams({ status: undefined })}
          />
        }
      />
    </Screen>
  );
}
