import { useNavigation } from '@react-navigation/native';
import type { Post } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRemovePostMutation } from '@/api/posts';
import { HiddenNotice } from '@/components/reports/HiddenNotice';
import { Tag } from '@/components/ui/Tag';
import { useAction } from '@/hooks/useAction';
import { Tappable } from '@/platform/Tappable';

import { Byline } from './Byline';
import { ContentMenu } from './ContentMenu';

interface Props {
  post: Post;
  /** Off on the group's own page. */
  showGroup?: boolean;
  onRemoved?: () => void;
}

function audienceOf({ group, visibility }: Post): string | undefined {
  if (group?.privacy === 'private') return 'Members only';
  return visibility === 'followers' ? 'Followers' : undefined;
}

export function PostHeading({ post, showGroup = true, onRemoved }: Props): ReactElement {
  const navigation = useNavigation();
  const [remove] = useAction(useRemovePostMutation(), { success: 'Post deleted' });
  const { group } = post;

  async function removePost(): Promise<void> {
    if (await remove({ params: { id: post.id } })) onRemoved?.();
  }

  return (
    <View className="pb-2 pl-4 pr-1 pt-3">
      <View className="flex-row items-center">
        <Byline author={post.author} createdAt={post.createdAt} note={audienceOf(post)} />
        <ContentMenu
          type="post"
          id={post.id}
          author={post.author}
          onDelete={post.viewer.canDelete ? removePost : undefined}
        />
      </View>
      {group && showGroup && (
        <Tappable
          role="button"
          aria-label={`Group: ${group.name}`}
          onPress={() => navigation.navigate('Group', { id: group.id })}
          className="-mb-2 min-h-11 max-w-full justify-center py-2 self-start pr-3 active:opacity-70"
        >
          <Tag
            tone="accent"
            icon={group.privacy === 'private' ? 'lock-outline' : 'groups'}
            label={group.name}
          />
        </Tappable>
      )}
      {post.hidden && (
        <View className="pr-3 pt-2">
          <HiddenNotice id={post.id} />
        </View>
      )}
    </View>
  );
}
