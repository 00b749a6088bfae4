import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@social-commerce/domain/people/schemas';
import { useState, type ReactElement } from 'react';

import { PostStream } from '@/components/posts/PostStream';
import { ReelGrid } from '@/components/reels/ReelGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopTabs } from '@/components/ui/TopTabs';
import { useMe } from '@/hooks/useSession';

import { ProfileIntro } from './ProfileIntro';

const TABS = [
  { value: 'posts', label: 'Posts' },
  { value: 'reels', label: 'Reels' },
] as const;

const NO_POSTS = {
  none: 'Follow them to see anything that they post for followers.',
  requested: 'Once they approve your request, you will see what they post for followers.',
  following: 'What they post will show here and in your Home.',
};

export function ProfileTimeline({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const isOwn = profile.id === useMe().id;
  const [tab, setTab] = useState<'posts' | 'reels'>('posts');
  const header = (
    <>
      <ProfileIntro profile={profile} />
      <TopTabs tabs={TABS} value={tab} onChange={setTab} />
    </>
  );
  if (tab === 'reels') return <ReelGrid userId={profile.id} header={header} />;
  return (
    <PostStream
      source={{ userId: profile.id }}
      header={header}
      empty={
        isOwn ? (
          <EmptyState
            icon="edit-note"
            title="No posts yet"
            message="Share an idea, a question or some news."
            action={{ label: 'Write a post', onPress: () => navigation.navigate('Composer') }}
          />
        ) : (
          <EmptyState icon="article" title="No posts to show" message={NO_POSTS[profile.follow]} />
        )
      }
    />
  );
}
