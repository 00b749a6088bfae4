import { useNavigation } from '@react-navigation/native';
import type { YardSale } from '@social-commerce/domain/yard-sales/endpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Refetchable } from '@/hooks/useFollowedAuction';
import { useMe } from '@/hooks/useSession';
import { DELIVERY_LABELS } from '@/lib/listingLabels';
import { plural } from '@/lib/plural';

import { NextClosing } from './NextClosing';

export function YardSaleSummary({ sale, page }: { sale: YardSale; page: Refetchable }): ReactElement {
  const navigation = useNavigation();
  const { seller, lots } = sale;
  const [next] = lots
    .filter((lot) => lot.status === 'active' && !lot.paused)
    .sort((a, b) => a.auctionEndsAt.localeCompare(b.auctionEndsAt));
  const isSeller = seller.id === useMe().id;
  const sold = lots.filter(
    (lot) => lot.status === 'ended' && (isSeller ? lot.highBid !== null : lot.viewer.leading),
  );
  const handover = new Set(
    lots.flatMap((lot) => lot.deliveryOptions.map((option) => DELIVERY_LABELS[option])),
  );
  const area = lots.find((lot) => lot.location?.label)?.location?.label;

  return (
    <View className="px-2 pb-2 pt-4">
      <Section flush>
        <Row
          leading={<Avatar name={sale.storeName} uri={seller.avatarUrl} />}
          title={sale.storeName}
          subtitle={[area, [...handover].join(', ')].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Store', { id: sale.storeId })}
        />
        <Row
          icon="schedule"
          title={lots.length > 1 ? `${lots.length} lots, a minute apart` : '1 lot'}
          subtitle={lots.some((lot) => lot.status === 'active') ? undefined : 'This yard sale has ended.'}
        >
          {next && <NextClosing lot={next} page={page} />}
        </Row>
        {sold.length > 0 && (
          <Row
            icon="receipt-long"
            title={`You ${isSeller ? 'sold' : 'won'} ${plural(sold.length, 'lot')}`}
            subtitle="Arrange the handover in Orders"
            onPress={() =>
              navigation.navigate('Orders', { role: isSeller ? 'seller' : 'buyer' }, { pop: true })
            }
          />
        )}
      </Section>
    </View>
  );
}
