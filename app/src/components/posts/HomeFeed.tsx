import type { FeedItem } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';

import { useHomeFeedInfiniteQuery } from '@/api/posts';
import { WaitingDrafts } from '@/components/composer/WaitingDrafts';
import { PagedList } from '@/components/lists/PagedList';
import { AgeNote } from '@/components/protections/AgeNote';
import { useSponsoredList } from '@/components/sponsored/useSponsoredList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnReturn } from '@/hooks/useOnReturn';

import { EmptyHome } from './EmptyHome';
import { PostCard } from './PostCard';

type PostItem = Extract<FeedItem, { kind: 'post' }>;

const keyOf = ({ post }: PostItem): string => post.id;
const renderItem = ({ post }: PostItem): ReactElement => <PostCard key={post.id} post={post} />;

export function HomeFeed(): ReactElement {
  const feed = useHomeFeedInfiniteQuery();
  useOnReturn(feed.refetch);
  const { listProps, adMenu } = useSponsoredList<PostItem>({ data: feed.currentData, keyOf, renderItem });
  return (
    <>
      <PagedList
        query={feed}
        {...listProps}
        header={
          <>
            <AgeNote />
            <WaitingDrafts />
          </>
        }
        skeleton={<Skeleton shape="card" />}
        empty={<EmptyHome />}
        floatingButton
      />
      {adMenu}
    </>
  );
}
