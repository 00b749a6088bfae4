import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@social-commerce/domain/comments/schemas';
import type { Published, Subject } from '@social-commerce/domain/posts/schemas';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Loaded } from '@/components/lists/Loaded';
import { PagedList } from '@/components/lists/PagedList';
import { showableData, type PagedQueryState, type QueryState } from '@/components/lists/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';

interface Props<Item> {
  title: string;
  subject: Subject;
  query: QueryState<Item>;
  comments: PagedQueryState<Comment>;
  /** Draws the post or the reel above its comments. */
  children: (item: Item, startComment: () => void) => ReactNode;
}

/** A whole screen: a post or a reel, its comments, and the box to add one. */
export function Discussion<Item extends Published>({
  title,
  subject,
  query,
  comments,
  children,
}: Props<Item>): ReactElement {
  const [answering, setAnswering] = useState<Comment>();
  const [input, setInput] = useState<TextInput | null>(null);
  const list = useRef<FlashListRef<Comment>>(null);
  const item = showableData(query);

  function startComment(parent?: Comment): void {
    setAnswering(parent);
    input?.focus();
  }

  function showSent(): void {
    // A new comment goes first, while a reply appears where the member already is.
    if (!answering) list.current?.scrollToOffset({ offset: 0, animated: true, skipFirstItemOffset: false });
    setAnswering(undefined);
  }

  const box = item && (
    <CommentBox
      subject={subject}
      canComment={item.viewer.canComment}
      answering={answering}
      inputRef={setInput}
      onStopAnswering={() => setAnswering(undefined)}
      onSent={showSent}
    />
  );
  return (
    <Screen header={<Header title={title} />} footer={box}>
      <Loaded query={query} skeleton={<Skeleton shape="card" />} banner={false}>
        {(loaded) => (
          <PagedList
            ref={list}
            query={comments}
            header={children(loaded, () => startComment())}
            renderItem={(comment) => (
              <CommentRow
                key={comment.id}
                comment={comment}
                onReply={loaded.viewer.canComment ? () => startComment(comment) : undefined}
              />
            )}
            empty={
              <EmptyState
                icon="chat-bubble-outline"
                title="No comments yet"
                message={loaded.viewer.canComment ? 'Start the conversation.' : 'Comments will show here.'}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
