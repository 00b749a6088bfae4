import { useNavigation } from '@react-navigation/native';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

export function AuctionLinks({ auction }: { auction: AuctionListing }): ReactElement {
  const navigation = useNavigation();
  const { id, yardSaleId } = auction;
  return (
    <Section flush>
      <Row
        icon="timeline"
        title="Bid history"
        subtitle={`Started at ${formatMoney(auction.startBid, auction.currency)}`}
        onPress={() => navigation.navigate('BidHistory', { id })}
      />
      {yardSaleId && (
        <Row
          icon="grid-view"
          title="Part of a yard sale"
          subtitle="See the other lots"
          onPress={() => navigation.navigate('YardSale', { id: yardSaleId }, { pop: true })}
        />
      )}
    </Section>
  );
}
