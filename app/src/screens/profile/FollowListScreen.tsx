import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Person } from '@social-commerce/domain/people/schemas';
import type { ReactElement } from 'react';

import { useFollowersInfiniteQuery, useFollowingInfiniteQuery, useProfileQuery } from '@/api/people';
import { PagedList } from '@/components/lists/PagedList';
import { FollowButton } from '@/components/people/FollowButton';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useRemoveFollower } from '@/hooks/useRemoveFollower';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

const TABS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowListScreen({ route }: ScreenProps<'FollowList'>): ReactElement {
  const navigation = useNavigation<ScreenProps<'FollowList'>['navigation']>();
  const params = { id: route.params.id };
  const isOwn = params.id === useMe().id;
  const ofFollowers = route.params.list !== 'following';
  const owner = useProfileQuery({ params }).currentData;
  const followers = useFollowersInfiniteQuery(ofFollowers ? { params } : skipToken);
  const following = useFollowingInfiniteQuery(ofFollowers ? skipToken : { params });
  const removeFollower = useRemoveFollower();

  function actionFor(person: Person): ReactElement {
    if (!isOwn || !ofFollowers) return <FollowButton person={person} />;
    return (
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${person.displayName}`}
        variant="outline"
        size="sm"
        onPress={() => void removeFollower(person)}
      />
    );
  }

  return (
    <Screen header={<Header title={owner?.displayName ?? 'Follows'} />}>
      <TopTabs
        tabs={TABS}
        value={ofFollowers ? 'followers' : 'following'}
        onChange={(list) => navigation.setParams({ list })}
      />
      <PagedList
        query={ofFollowers ? followers : following}
        renderItem={(person) => <PersonRow key={person.id} person={person} trailing={actionFor(person)} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={ofFollowers ? 'No followers yet' : 'Not following anyone yet'}
            message="Following someone brings their posts to Home."
            action={
              isOwn ? { label: 'Find people', onPress: () => navigation.navigate('People') } : undefined
            }
          />
        }
      />
    </Screen>
  );
}
