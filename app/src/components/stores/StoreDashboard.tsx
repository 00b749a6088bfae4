import { useNavigation } from '@react-navigation/native';
import type { Shelf } from '@social-commerce/domain/listings/shelves';
import type { Store } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStoreOverviewQuery } from '@/api/stores';
import { Loaded } from '@/components/lists/Loaded';
import { StorePromotion } from '@/components/promotions/StorePromotion';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useSession';
import { SalesChart } from './SalesChart';
import { StoreHeading } from './StoreHeading';
import { StoreTasks } from './StoreTasks';

export function StoreDashboard({
  store,
  onShelf,
}: {
  store: Store;
  onShelf: (shelf: Shelf) => void;
}): ReactElement {
  const navigation = useNavigation();
  const { createAuctions } = useMe().abilities;

  return (
    <Loaded query={useStoreOverviewQuery({})}>
      {(overview) => (
        <ScrollView tabIndex={0} className="flex-1">
          <View className="gap-4 p-4">
            <StoreHeading store={store} subtitle={`Prices in ${store.currency}`}>
              <Button
                label="Edit"
                accessibilityLabel="Edit store"
                variant="outline"
                size="sm"
                onPress={() => navigation.navigate('StoreForm')}
              />
            </StoreHeading>
            <StoreTasks overview={overview} onShelf={onShelf} />
            <SalesChart overview={overview} />
            <Section flush>
              <Row
                icon="receipt-long"
                title="Orders"
                onPress={() => navigation.navigate('Orders', { role: 'seller' })}
              />
              <Row
                icon="gavel"
                title="Hold a yard sale"
                subtitle={
                  createAuctions
                    ? 'Auction many things in one sitting.'
                    : 'Its lots are auctions, which you can run at 18.'
                }
                onPress={createAuctions ? (): void => navigation.navigate('YardSaleForm') : undefined}
              />
              <Row
                icon="storefront"
                title="See your store as buyers do"
                onPress={() => navigation.navigate('Store', { id: store.id })}
              />
            </Section>
            <StorePromotion storeId={store.id} />
          </View>
        </ScrollView>
      )}
    </Loaded>
  );
}
