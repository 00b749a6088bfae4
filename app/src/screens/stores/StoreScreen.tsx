import { useState, type ReactElement } from 'react';
import { publicLink } from '@/api/address';
import { useStorePageQuery } from '@/api/stores';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { ReportButton } from '@/components/reports/ReportButton';
import { StoreReviews } from '@/components/reviews/StoreReviews';
import { StoreFront } from '@/components/stores/StoreFront';
import { StoreListings } from '@/components/stores/StoreListings';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useMe } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { shareText } from '@/platform/sharing';

const TABS = [
  { value: 'listings', label: 'Listings' },
  { value: 'reviews', label: 'Reviews' },
] as const;

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { id } = route.params;
  const query = useStorePageQuery({ params: { id } });
  const isOwn = useMe().storeId === id;
  const toast = useToast();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('listings');

  async function share(): Promise<void> {
    if ((await shareText(publicLink(`/stores/${id}`))) === 'copied') toast('Link copied');
  }

  const actions = showableData(query) && (
    <>
      <IconButton icon="share" label="Share store" onPress={() => void share()} />
      {!isOwn && <ReportButton targetType="store" targetId={id} />}
    </>
  );
  return (
    <Screen header={<Header title="Store" right={actions} />}>
      <Loaded query={query} banner={false}>
        {(store) => {
          const header = (
            <>
              <StoreFront store={store} />
              <TopTabs tabs={TABS} value={tab} onChange={setTab} />
            </>
          );
          return tab === 'listings' ? (
            <StoreListings storeId={id} header={header} />
          ) : (
            <StoreReviews sellerId={store.ownerId} header={header} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
