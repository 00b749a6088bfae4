import type { ReactElement } from 'react';

import { useDeskAccountQuery } from '@/api/moderation';
import { AccountDetails } from '@/components/desk/AccountDetails';
import { Loaded } from '@/components/lists/Loaded';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

export function DeskAccountScreen({ route: { params } }: ScreenProps<'DeskAccount'>): ReactElement {
  return (
    <Screen scroll header={<Header title="Member" />}>
      <Loaded query={useDeskAccountQuery({ params })}>
        {(account) => <AccountDetails account={account} />}
      </Loaded>
    </Screen>
  );
}
