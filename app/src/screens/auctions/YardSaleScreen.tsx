import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { publicLink } from '@/api/address';
import { useYardSaleQuery } from '@/api/yardSales';
import { Loaded } from '@/components/lists/Loaded';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { LotTile } from '@/components/yardSales/LotTile';
import { YardSaleSummary } from '@/components/yardSales/YardSaleSummary';
import { useTask } from '@/hooks/useAction';
import { useListingColumns } from '@/hooks/useIsCramped';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { shareText } from '@/platform/sharing';

export function YardSaleScreen({ route }: ScreenProps<'YardSale'>): ReactElement {
  const { id } = route.params;
  const query = useYardSaleQuery({ params: { id } });
  const columns = useListingColumns();
  const toast = useToast();
  const [share] = useTask(async () => {
    if ((await shareText(publicLink(`/yard-sales/${id}`))) === 'copied') toast('Link copied');
  });
  const shareButton = query.currentData && (
    <IconButton icon="share" label="Share yard sale" onPress={() => void share()} />
  );
  return (
    <Screen header={<Header title="Yard sale" right={shareButton} />}>
      <Loaded query={query} skeleton={<Skeleton shape="grid" />}>
        {(sale) => (
          <FlashList
            data={sale.lots}
            numColumns={columns}
            tabIndex={0}
            keyExtractor={(lot) => lot.id}
            contentContainerStyle={{ paddingHorizontal: 8 }}
            ListHeaderComponent={<YardSaleSummary sale={sale} page={query} />}
            renderItem={({ item }) => <LotTile lot={item} page={query} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
