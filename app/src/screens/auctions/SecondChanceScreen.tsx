import type { ReactElement } from 'react';

import { useSecondChanceQuery } from '@/api/auctions';
import { SecondChanceOffer } from '@/components/auctions/SecondChanceOffer';
import { Loaded } from '@/components/lists/Loaded';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';

export function SecondChanceScreen({ route }: ScreenProps<'SecondChance'>): ReactElement {
  const query = useSecondChanceQuery({ params: { id: route.params.id } });
  return (
    <Screen header={<Header title="Second chance" />}>
      <Loaded query={query} skeleton={<Skeleton shape="detail" />}>
        {(offer) => <SecondChanceOffer offer={offer} />}
      </Loaded>
    </Screen>
  );
}
