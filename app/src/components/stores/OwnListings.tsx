import type { Listing } from '@social-commerce/domain/listings/schemas';
import { shelfSchema, type Shelf } from '@social-commerce/domain/listings/shelves';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMyListingsInfiniteQuery } from '@/api/listings';
import { useStoreOverviewQuery } from '@/api/stores';
import { PagedList } from '@/components/lists/PagedList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { OwnListingMenu } from './OwnListingMenu';
import { OwnListingRow } from './OwnListingRow';

const SHELVES: Record<Shelf, { label: string; empty: ComponentProps<typeof EmptyState> }> = {
  active: {
    label: 'Active',
    empty: {
      icon: 'sell',
      title: 'Nothing on offer',
      message: 'Create a listing, and it shows here and in the Market.',
    },
  },
  ending: {
    label: 'Ending soon',
    empty: {
      icon: 'schedule',
      title: 'Nothing ends soon',
      message: 'Your auctions show here on their last day.',
    },
  },
  sold_out: {
    label: 'Sold out',
    empty: {
      icon: 'inventory',
      title: 'Nothing is sold out',
      message: 'When a listing runs out, restock it from here.',
    },
  },
  ended: {
    label: 'Ended',
    empty: {
      icon: 'gavel',
      title: 'No ended auctions',
      message: 'When one finds no buyer, relist it from here.',
    },
  },
};

export function OwnListings({
  shelf,
  onShelf,
}: {
  shelf: Shelf;
  onShelf: (shelf: Shelf) => void;
}): ReactElement {
  const counts = useStoreOverviewQuery({}).currentData?.shelves;
  const [menu, setMenu] = useState<{ listing: Listing; open: boolean }>();
  const options = shelfSchema.options.map((value) => ({
    value,
    label: counts?.[value] ? `${SHELVES[value].label} · ${counts[value]}` : SHELVES[value].label,
  }));

  return (
    <>
      <View className="py-2">
        <ChipGroup label="Status" scrollable options={options} value={shelf} onChange={onShelf} />
      </View>
      <PagedList
        key={shelf}
        query={useMyListingsInfiniteQuery({ query: { shelf } })}
        renderItem={(listing) => (
          <OwnListingRow listing={listing} onManage={() => setMenu({ listing, open: true })} />
        )}
        empty={<EmptyState {...SHELVES[shelf].empty} />}
      />
      {menu && <OwnListingMenu {...menu} onClose={() => setMenu({ ...menu, open: false })} />}
    </>
  );
}
