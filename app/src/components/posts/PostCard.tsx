import { StackActions, useNavigation } from '@react-navigation/native';
import type { Post } from '@social-commerce/domain/posts/schemas';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Tappable } from '@/platform/Tappable';

import { PhotoMosaic } from './PhotoMosaic';
import { PostHeading } from './PostHeading';
import { Reactions } from './Reactions';

const LINES_IN_A_LIST = 8;

export const PostCard = memo(function PostCard({
  post,
  showGroup,
}: {
  post: Post;
  showGroup?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.dispatch(StackActions.push('Post', { id: post.id }));
  return (
    <View role="article" className="mx-4 mt-3 overflow-hidden rounded-xl border border-divider bg-card">
      <PostHeading post={post} showGroup={showGroup} />
      <Tappable
        role="button"
        accessibilityHint="Opens the post"
        onPress={open}
        className="min-h-11 gap-3 px-4 pb-3 active:opacity-70"
      >
        {post.text ? <Text numberOfLines={LINES_IN_A_LIST}>{post.text}</Text> : null}
        {post.mediaUrls.length > 0 && <PhotoMosaic urls={post.mediaUrls} />}
      </Tappable>
      <View className="flex-row border-t border-divider">
        <Reactions item={post} onComment={open} />
      </View>
    </View>
  );
});
