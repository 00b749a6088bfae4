import type { ReactElement } from 'react';

import { OwnListings } from '@/components/stores/OwnListings';
import { StoreSummary } from '@/components/stores/StoreSummary';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

export function MyStoreScreen({ navigation }: ScreenProps<'MyStore'>): ReactElement {
  const header = <Header title="My store" />;
  const openStoreForm = (): void => navigation.navigate('StoreForm');
  return (
    <WithOwnStore header={header}>
      {(store) =>
        store ? (
          <Screen
            header={header}
            footer={
              <Button label="Create listing" icon="add" onPress={() => navigation.navigate('ListingForm')} />
            }
          >
            <OwnListings header={<StoreSummary store={store} onEdit={openStoreForm} />} />
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="storefront"
              title="You have no store yet"
              message="A store holds everything that you list. It only needs a name."
              action={{ label: 'Open a store', onPress: openStoreForm }}
            />
          </Screen>
        )
      }
    </WithOwnStore>
  );
}
