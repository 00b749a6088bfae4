import type { Post } from '@social-commerce/domain/posts/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoCarousel } from '@/components/market/PhotoCarousel';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';

import { PostHeading } from './PostHeading';
import { Reactions } from './Reactions';

/** A post on its own screen, with nothing cut or cropped. */
export function OpenPost({ post, onComment }: { post: Post; onComment: () => void }): ReactElement {
  const goBack = useGoBack();
  return (
    <View role="article" className="bg-card">
      <PostHeading post={post} onRemoved={goBack} />
      {post.text ? (
        <Text selectable className="px-4 pb-3">
          {post.text}
        </Text>
      ) : null}
      {post.mediaUrls.length > 0 && (
        <PhotoCarousel urls={post.mediaUrls} title={`Post by ${post.author.displayName}`} />
      )}
      <View className="flex-row border-y border-divider">
        <Reactions item={post} onComment={onComment} />
      </View>
    </View>
  );
}
