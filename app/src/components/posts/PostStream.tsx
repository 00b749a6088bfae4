import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';

import { useGroupPostsInfiniteQuery, useMemberPostsInfiniteQuery } from '@/api/posts';
import { WaitingDrafts } from '@/components/composer/WaitingDrafts';
import { PagedList } from '@/components/lists/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMe } from '@/hooks/useSession';

import { PostCard } from './PostCard';

interface Props {
  source: { userId: string; groupId?: never } | { groupId: string; userId?: never };
  header?: ReactNode;
  empty: ReactNode;
  floatingButton?: boolean;
}

/** One member's or one group's posts, under the viewer's unsent drafts that belong there. */
export function PostStream({
  source: { userId, groupId },
  header,
  empty,
  floatingButton = true,
}: Props): ReactElement {
  const ofMember = useMemberPostsInfiniteQuery(userId ? { params: { id: userId } } : skipToken);
  const ofGroup = useGroupPostsInfiniteQuery(groupId ? { params: { id: groupId } } : skipToken);
  const isOwnProfile = useMe().id === userId;
  return (
    <PagedList
      query={groupId ? ofGroup : ofMember}
      renderItem={(post) => <PostCard key={post.id} post={post} showGroup={!groupId} />}
      header={
        <>
          {header}
          {groupId || isOwnProfile ? <WaitingDrafts groupId={groupId} /> : null}
        </>
      }
      skeleton={<Skeleton shape="card" />}
      empty={empty}
      floatingButton={floatingButton}
    />
  );
}
