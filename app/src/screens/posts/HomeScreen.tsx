import { useNavigation } from '@react-navigation/native';
import type { FeedItem } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';

import { useHomeFeedInfiniteQuery } from '@/api/posts';
import { WaitingDrafts } from '@/components/composer/WaitingDrafts';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyHome } from '@/components/posts/EmptyHome';
import { PostCard } from '@/components/posts/PostCard';
import { AgeNote } from '@/components/protections/AgeNote';
import { useSponsoredList } from '@/components/sponsored/useSponsoredList';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnReturn } from '@/hooks/useOnReturn';
import { TabHeader } from '@/navigation/TabHeader';

type PostItem = Extract<FeedItem, { kind: 'post' }>;

const keyOf = ({ post }: PostItem): string => post.id;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const feed = useHomeFeedInfiniteQuery();
  useOnReturn(feed.refetch);
  const { listProps, adMenu } = useSponsoredList<PostItem>({
    data: feed.currentData,
    keyOf,
    renderItem: ({ post }) => <PostCard key={post.id} post={post} />,
  });
  const search = (
    <IconButton icon="person-search" label="Find people" onPress={() => navigation.navigate('People')} />
  );
  return (
    <Screen header={<TabHeader title="Home" right={search} />}>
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
      <Fab label="New post" icon="edit" onPress={() => navigation.navigate('Composer')} />
      {adMenu}
    </Screen>
  );
}
