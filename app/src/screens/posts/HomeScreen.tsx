import { useNavigation } from '@react-navigation/native';
import type { FeedItem } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';

import { useHomeFeedInfiniteQuery } from '@/api/posts';
import { WaitingDrafts } from '@/components/composer/WaitingDrafts';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyHome } from '@/components/posts/EmptyHome';
import { PostCard } from '@/components/posts/PostCard';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnReturn } from '@/hooks/useOnReturn';
import { TabHeader } from '@/navigation/TabHeader';

function keyOf(item: FeedItem): string {
  return item.kind === 'post' ? item.post.id : item.promotion.viewToken;
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const feed = useHomeFeedInfiniteQuery();
  useOnReturn(feed.refetch);
  const search = (
    <IconButton icon="person-search" label="Find people" onPress={() => navigation.navigate('People')} />
  );
  return (
    <Screen header={<TabHeader title="Home" right={search} />}>
      <PagedList
        query={feed}
        keyOf={keyOf}
        renderItem={(item) =>
          item.kind === 'post' ? <PostCard key={item.post.id} post={item.post} /> : <></>
        }
        header={<WaitingDrafts />}
        skeleton={<Skeleton shape="card" />}
        empty={<EmptyHome />}
        floatingButton
      />
      <Fab label="New post" icon="edit" onPress={() => navigation.navigate('Composer')} />
    </Screen>
  );
}
