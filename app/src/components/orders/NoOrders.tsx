import { useNavigation } from '@react-navigation/native';
import type { OrderStatus, Party } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useBrowseMarket } from '@/hooks/useBrowseMarket';

interface Props {
  role: Party;
  status: OrderStatus | undefined;
  onShowAll: () => void;
}

export function NoOrders({ role, status, onShowAll }: Props): ReactElement {
  const navigation = useNavigation();
  const browse = useBrowseMarket();
  if (status) {
    return (
      <EmptyState
        icon="filter-list"
        title={`No ${status} orders`}
        message="Orders move from one list to the next as they go."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  return role === 'buyer' ? (
    <EmptyState
      icon="shopping-bag"
      title="Nothing bought yet"
      message="What you order, request or win shows here."
      action={browse}
    />
  ) : (
    <EmptyState
      icon="sell"
      title="Nothing sold yet"
      message="When something of yours sells, its order shows here."
      action={{ label: 'Create listing', onPress: () => navigation.navigate('ListingForm') }}
    />
  );
}
