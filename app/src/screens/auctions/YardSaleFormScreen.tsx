import type { ReactElement } from 'react';

import { StoreEditor } from '@/components/stores/StoreEditor';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import { YardSaleEditor } from '@/components/yardSales/YardSaleEditor';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

export function YardSaleFormScreen({ navigation }: ScreenProps<'YardSaleForm'>): ReactElement {
  const { abilities } = useMe();
  const header = <FormHeader title="New yard sale" />;
  if (!abilities.createAuctions) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="gavel"
          title="Yard sales open at 18"
          message="A yard sale is made of auctions. Until then you can sell at a set price, trade or give things away."
          action={{ label: 'List an item', onPress: () => navigation.replace('ListingForm') }}
        />
      </Screen>
    );
  }
  return (
    <WithOwnStore header={header}>
      {(store) =>
        store ? (
          <YardSaleEditor
            currency={store.currency}
            onPublished={(id) => navigation.replace('YardSale', { id })}
          />
        ) : (
          <StoreEditor
            store={null}
            introduction="A yard sale belongs to a store. Name yours, and your lots come next."
          />
        )
      }
    </WithOwnStore>
  );
}
