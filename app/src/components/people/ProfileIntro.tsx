import { StackActions, useNavigation } from '@react-navigation/native';
import type { Profile } from '@social-commerce/domain/people/schemas';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useMe } from '@/hooks/useSession';
import { classes } from '@/lib/classes';

import { FollowCount } from './FollowCount';
import { OwnProfileActions } from './OwnProfileActions';
import { VisitorActions } from './VisitorActions';

export function ProfileIntro({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const isOwn = profile.id === useMe().id;
  const openList = (list: 'followers' | 'following'): void =>
    navigation.dispatch(StackActions.push('FollowList', { id: profile.id, list }));

  return (
    <View className="gap-2 p-4">
      <View className={classes('gap-4', !cramped && 'flex-row items-center')}>
        <Avatar name={profile.displayName} uri={profile.avatarUrl} size={80} />
        <View className={classes('gap-0.5', !cramped && 'flex-1')}>
          <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.4}>
            {profile.displayName}
          </Text>
          <Text tone="secondary">@{profile.handle}</Text>
          {profile.followsViewer === 'following' && <Tag label="Follows you" />}
        </View>
      </View>
      {profile.bio !== '' && <Text className="pt-1">{profile.bio}</Text>}
      <View className="flex-row flex-wrap items-center gap-x-4">
        <FollowCount
          count={profile.followerCount}
          noun={profile.followerCount === 1 ? 'follower' : 'followers'}
          onPress={() => openList('followers')}
        />
        <FollowCount count={profile.followingCount} noun="following" onPress={() => openList('following')} />
        <Text variant="small" tone="secondary">
          Joined {format(profile.createdAt, 'MMM yyyy')}
        </Text>
      </View>
      {isOwn ? <OwnProfileActions /> : <VisitorActions profile={profile} />}
    </View>
  );
}
