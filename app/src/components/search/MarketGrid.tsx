import type { FlashListRef } from '@shopify/flash-list';
import type { AnswerOf } from '@social-commerce/domain/api/endpoint';
import type { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { narrows } from '@social-commerce/domain/search/filters';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useMarketListingsInfiniteQuery } from '@/api/search';
import { PagedList } from '@/components/lists/PagedList';
import { ListingCard } from '@/components/market/ListingCard';
import { useSponsoredList } from '@/components/sponsored/useSponsoredList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListingColumns } from '@/hooks/useIsCramped';
import { useOnReturn } from '@/hooks/useOnReturn';

import { SearchActions } from './SearchActions';
import type { MarketSearch } from './useMarketSearch';

type MarketItem = AnswerOf<typeof searchEndpoints.browse>['items'][number];
type ListingItem = Extract<MarketItem, { kind: 'listing' }>;

const keyOf = ({ listing }: ListingItem): string => listing.id;
const renderItem = ({ listing }: ListingItem): ReactElement => <ListingCard listing={listing} />;

export function MarketGrid({ search, onSell }: { search: MarketSearch; onSell: () => void }): ReactElement {
  const { filters, sort = 'newest' } = search;
  const asked = { ...filters, sort };
  const query = useMarketListingsInfiniteQuery({ query: asked });
  useOnReturn(query.refetch);
  // The last results stay until the next arrive, so that the grid doesn't flash at each letter.
  const data = query.isFetching ? query.data : query.currentData;
  const { listProps, adMenu } = useSponsoredList<ListingItem>({ data, keyOf, renderItem, inGrid: true });

  const list = useRef<FlashListRef<MarketItem>>(null);
  const question = JSON.stringify(asked);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  const empty =
    narrows(filters) || sort !== 'newest' ? (
      <EmptyState
        icon="search-off"
        title="No matches"
        message="Try fewer words or filters, or save a search to hear when something turns up."
        action={{ label: 'Show everything', onPress: search.clear }}
      />
    ) : (
      <EmptyState
        icon="storefront"
        title="Nothing here yet"
        message="Be the first to list something."
        action={{ label: 'List an item', onPress: onSell }}
      />
    );
  const columns = useListingColumns();
  return (
    <>
      <PagedList
        ref={list}
        query={{ ...query, currentData: data }}
        columns={columns}
        floatingButton
        contentContainerStyle={{ paddingHorizontal: 8 }}
        // A browser would take the focus from the search field at any scroll, even the one back to the top.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        header={<SearchActions search={search} />}
        {...listProps}
        empty={empty}
      />
      {adMenu}
    </>
  );
}
