import type { ReactElement } from 'react';

import { useOrderQuery } from '@/api/orders';
import { DeadEnd } from '@/components/lists/DeadEnd';
import { Loaded } from '@/components/lists/Loaded';
import { OrderView } from '@/components/orders/OrderView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const me = useMe();
  const query = useOrderQuery({ params: { id: route.params.id } });
  return (
    <Screen header={<Header title="Order" />}>
      <Loaded query={query}>
        {(order) =>
          order.buyerId === me.id || order.sellerId === me.id ? (
            <OrderView key={order.id} order={order} role={order.buyerId === me.id ? 'buyer' : 'seller'} />
          ) : (
            <DeadEnd
              icon="lock-outline"
              title="Not your order"
              message="Moderators settle other people's orders from the desk."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
