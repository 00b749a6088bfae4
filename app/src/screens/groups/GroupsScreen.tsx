import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DiscoverGroups } from '@/components/groups/DiscoverGroups';
import { JoinedGroups } from '@/components/groups/JoinedGroups';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { TabHeader } from '@/navigation/TabHeader';

const TABS = [
  { value: 'joined', label: 'Joined' },
  { value: 'discover', label: 'Discover' },
] as const;

export function GroupsScreen(): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<'joined' | 'discover'>('joined');
  return (
    <Screen header={<TabHeader title="Groups" />}>
      <TopTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'joined' ? <JoinedGroups onDiscover={() => setTab('discover')} /> : <DiscoverGroups />}
      <Fab label="Create a group" onPress={() => navigation.navigate('GroupForm')} />
    </Screen>
  );
}
