import type { Comment } from '@social-commerce/domain/comments/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRemoveCommentMutation } from '@/api/comments';
import { Byline } from '@/components/posts/Byline';
import { ContentMenu } from '@/components/posts/ContentMenu';
import { HiddenTag } from '@/components/reports/HiddenTag';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useSession';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

export function CommentRow({ comment, onReply }: { comment: Comment; onReply?: () => void }): ReactElement {
  const [remove] = useAction(useRemoveCommentMutation(), { success: 'Comment deleted' });
  const isOwn = useMe().id === comment.authorId;
  const { author, parentId } = comment;
  return (
    <View
      role="article"
      aria-label={`${parentId ? 'Reply' : 'Comment'} by ${author.displayName}`}
      className={classes('pr-1', parentId ? 'ml-8 border-l-2 border-divider pl-4' : 'pl-4 pt-2')}
    >
      <View className="flex-row items-center">
        <Byline author={author} createdAt={comment.createdAt} avatarSize={32} />
        <ContentMenu
          type="comment"
          id={comment.id}
          author={author}
          onDelete={isOwn ? () => remove({ params: { id: comment.id } }) : undefined}
        />
      </View>
      <View className={classes('pl-11 pr-3', !onReply && 'pb-2')}>
        {comment.hidden && <HiddenTag id={comment.id} />}
        <Text selectable>{comment.text}</Text>
        {onReply && (
          <Tappable
            role="button"
            aria-label={`Reply to ${author.displayName}`}
            onPress={() => onReply()}
            className="-mt-1 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <Text variant="small" tone="secondary" className="font-semibold">
              Reply
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}
