import { useNavigation } from '@react-navigation/native';
import type { Shelf } from '@social-commerce/domain/listings/shelves';
import { useState, type ReactElement } from 'react';
import { OwnListings } from '@/components/stores/OwnListings';
import { StoreDashboard } from '@/components/stores/StoreDashboard';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'listings', label: 'Listings' },
] as const;

export function MyStoreScreen(): ReactElement {
  const navigation = useNavigation();
  const header = <Header title="My store" />;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('overview');
  const [shelf, setShelf] = useState<Shelf>('active');

  function showShelf(next: Shelf): void {
    setShelf(next);
    setTab('listings');
  }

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
            <TopTabs tabs={TABS} value={tab} onChange={setTab} />
            {tab === 'overview' ? (
              <StoreDashboard store={store} onShelf={showShelf} />
            ) : (
              <OwnListings shelf={shelf} onShelf={setShelf} />
            )}
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="storefront"
              title="You have no store yet"
              message="A store holds everything that you list. It only needs a name."
              action={{ label: 'Open a store', onPress: () => navigation.navigate('StoreForm') }}
            />
          </Screen>
        )
      }
    </WithOwnStore>
  );
}
