import { useNavigation } from '@react-navigation/native';
import type { YardSale } from '@social-commerce/domain/yard-sales/endpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useHasPassed } from '@/hooks/useSecondsLeft';
import { formatDayAndClock } from '@/lib/dates';
import { DELIVERY_LABELS } from '@/lib/listingLabels';

export function YardSaleSummary({ sale }: { sale: YardSale }): ReactElement {
  const navigation = useNavigation();
  const { seller, lots } = sale;
  const nextEnd = lots.flatMap((lot) => (lot.status === 'active' ? lot.auctionEndsAt : [])).sort()[0];
  const closing = useHasPassed(nextEnd);
  const handover = new Set(
    lots.flatMap((lot) => lot.deliveryOptions.map((option) => DELIVERY_LABELS[option])),
  );
  const area = lots.find((lot) => lot.location?.label)?.location?.label;

  function schedule(): string {
    if (nextEnd === undefined) return 'This yard sale has ended.';
    return `${closing ? 'Closing since' : 'Closing from'} ${formatDayAndClock(nextEnd)}`;
  }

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
          subtitle={schedule()}
        />
      </Section>
    </View>
  );
}
