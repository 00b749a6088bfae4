import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import { LISTINGS_ONLY_MESSAGE, mayPromote, type TargetType } from '@social-commerce/domain/promotions/terms';
import { useState, type ReactElement } from 'react';

import { useMyListingsInfiniteQuery } from '@/api/listings';
import { useMemberPostsInfiniteQuery } from '@/api/posts';
import { useMemberReelsInfiniteQuery } from '@/api/reels';
import { useOwnStoreQuery } from '@/api/stores';
import { Loaded } from '@/components/lists/Loaded';
import { PagedList } from '@/components/lists/PagedList';
import { priceLabel } from '@/components/market/priceLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopTabs } from '@/components/ui/TopTabs';
import { useMe } from '@/hooks/useSession';
import { formatDay } from '@/lib/dates';

import { TARGETS } from './promotionWords';
import { TargetRow } from './TargetRow';

const TABS = [
  { value: 'listing', label: 'Listings' },
  { value: 'post', label: 'Posts' },
  { value: 'reel', label: 'Reels' },
  { value: 'store', label: 'Store' },
] as const;

const WHEN_NONE = {
  listing: { title: 'Nothing on offer', label: 'Create listing', screen: 'ListingForm' },
  post: { title: 'No public posts', label: 'New post', screen: 'Composer' },
  reel: { title: 'No reels yet', label: 'Make a reel', screen: 'ReelEditor' },
  store: { title: 'You have no store yet', label: 'Open a store', screen: 'StoreForm' },
} as const;

export function TargetPicker({ onPick }: { onPick: (type: TargetType, id: string) => void }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const [type, setType] = useState<TargetType>('listing');
  const own = { params: { id: me.id } };
  const hasStore = me.storeId !== null;
  const listings = useMyListingsInfiniteQuery({ query: { shelf: 'active' } }, { skip: !hasStore });
  const posts = useMemberPostsInfiniteQuery(own, { skip: type !== 'post' });
  const reels = useMemberReelsInfiniteQuery(own, { skip: type !== 'reel' });
  const store = useOwnStoreQuery({}, { skip: type !== 'store' || !hasStore });

  const { title: noneTitle, label, screen } = WHEN_NONE[type];
  const empty = (
    <EmptyState
      icon={TARGETS[type].icon}
      title={noneTitle}
      message="Once you have one, you can promote it here."
      action={{ label, onPress: () => navigation.navigate(screen) }}
    />
  );

  function row(id: string, title: string, subtitle: string, cover?: string | null): ReactElement {
    return <TargetRow {...{ type, title, subtitle, cover }} onPress={() => onPick(type, id)} />;
  }

  function choices(): ReactElement {
    if (!mayPromote(me.abilities, type))
      return (
        <EmptyState icon="lock-outline" title="Listings only, for now" message={LISTINGS_ONLY_MESSAGE} />
      );
    if (type === 'post')
      return (
        <PagedList
          key={type}
          query={posts}
          filter={(post) => post.visibility === 'public' && post.group?.privacy !== 'private' && !post.hidden}
          renderItem={({ id, text, createdAt, mediaUrls: [photo] }) =>
            row(id, text || 'Photo', formatDay(createdAt), photo && thumbnailUrl(photo))
          }
          empty={empty}
        />
      );
    if (type === 'reel')
      return (
        <PagedList
          key={type}
          query={reels}
          filter={(reel) => !reel.hidden}
          renderItem={(reel) =>
            row(reel.id, reel.caption || 'Reel', formatDay(reel.createdAt), reel.thumbUrl)
          }
          empty={empty}
        />
      );
    if (!hasStore) return empty;
    if (type === 'store')
      return <Loaded query={store}>{({ id, name, logoUrl }) => row(id, name, 'Your store', logoUrl)}</Loaded>;
    return (
      <PagedList
        key={type}
        query={listings}
        filter={(listing) => !listing.underReview}
        renderItem={(listing) => {
          const [photo] = listing.photoUrls;
          return row(listing.id, listing.title, priceLabel(listing), photo && thumbnailUrl(photo));
        }}
        empty={empty}
      />
    );
  }

  return (
    <>
      <TopTabs tabs={TABS} value={type} onChange={setType} />
      {choices()}
    </>
  );
}
