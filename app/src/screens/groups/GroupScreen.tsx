import type { ReactElement } from 'react';

import { useGroupQuery } from '@/api/groups';
import { GroupMenu } from '@/components/groups/GroupMenu';
import { GroupPage } from '@/components/groups/GroupPage';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const query = useGroupQuery({ params: { id: route.params.id } });
  const shown = showableData(query);
  return (
    <Screen header={<Header title={shown?.name ?? 'Group'} right={shown && <GroupMenu group={shown} />} />}>
      <Loaded query={query} banner={false}>
        {(group) => <GroupPage key={group.id} group={group} />}
      </Loaded>
    </Screen>
  );
}
