import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/api/people';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { ProfileMenu } from '@/components/people/ProfileMenu';
import { ProfileTimeline } from '@/components/people/ProfileTimeline';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const id = route.params?.id ?? me.id;
  const query = useProfileQuery({ params: { id } });
  const shown = showableData(query);
  const menu =
    id === me.id ? (
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    ) : (
      shown && <ProfileMenu profile={shown} />
    );

  return (
    <Screen header={<Header title="Profile" right={menu} />}>
      <Loaded query={query} banner={false}>
        {(profile) => <ProfileTimeline key={profile.id} profile={profile} />}
      </Loaded>
    </Screen>
  );
}
