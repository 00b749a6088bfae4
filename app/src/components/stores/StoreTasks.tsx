import { useNavigation } from '@react-navigation/native';
import type { Shelf } from '@social-commerce/domain/listings/shelves';
import type { StoreOverview } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { plural } from '@/lib/plural';
import { useAppSelector } from '@/redux/hooks';
import { DraftRow } from './DraftRow';

const ORDER_TASKS = [
  { status: 'placed', count: 'ordersToAccept', verb: 'accept', icon: 'move-to-inbox' },
  { status: 'accepted', count: 'ordersToGetReady', verb: 'get ready', icon: 'inventory-2' },
  { status: 'ready', count: 'ordersToHandOver', verb: 'hand over', icon: 'handshake' },
] as const;

interface Props {
  overview: StoreOverview;
  onShelf: (shelf: Shelf) => void;
}

export function StoreTasks({ overview, onShelf }: Props): ReactElement {
  const navigation = useNavigation();
  const drafts = Object.entries(useAppSelector((state) => state.listingDrafts));
  const { shelves } = overview;
  const orderTasks = ORDER_TASKS.filter(({ count }) => overview[count] > 0);
  const allDone = orderTasks.length + shelves.ending + shelves.sold_out + drafts.length === 0;

  return (
    <Section flush title="Needs doing">
      {orderTasks.map(({ count, icon, verb, status }) => (
        <Row
          key={status}
          icon={icon}
          title={`${plural(overview[count], 'order')} to ${verb}`}
          onPress={() => navigation.navigate('Orders', { role: 'seller', status })}
        />
      ))}
      {shelves.ending > 0 && (
        <Row
          icon="schedule"
          title={`${plural(shelves.ending, 'auction')} ending within a day`}
          onPress={() => onShelf('ending')}
        />
      )}
      {shelves.sold_out > 0 && (
        <Row
          icon="inventory"
          title={`${plural(shelves.sold_out, 'listing')} sold out`}
          onPress={() => onShelf('sold_out')}
        />
      )}
      {drafts.map(([key, draft]) => (
        <DraftRow key={key} draft={draft} />
      ))}
      {allDone && (
        <Row
          icon="check-circle-outline"
          title="You're up to date"
          subtitle="New orders and ending auctions show here."
        />
      )}
    </Section>
  );
}
