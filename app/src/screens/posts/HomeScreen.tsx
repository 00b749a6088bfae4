import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HomeFeed } from '@/components/posts/HomeFeed';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/navigation/TabHeader';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const search = (
    <IconButton icon="person-search" label="Find people" onPress={() => navigation.navigate('People')} />
  );
  return (
    <Screen header={<TabHeader title="Home" right={search} />}>
      <HomeFeed />
      <Fab label="New post" icon="edit" onPress={() => navigation.navigate('Composer')} />
    </Screen>
  );
}
