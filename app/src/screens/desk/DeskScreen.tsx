import type { ReactElement } from 'react';

import { PendingDeletions } from '@/components/deletion/PendingDeletions';
import { AccountSearch } from '@/components/desk/AccountSearch';
import { ActionLog } from '@/components/desk/ActionLog';
import { FlagQueue } from '@/components/desk/FlagQueue';
import { HelpQueue } from '@/components/desk/HelpQueue';
import { ReportQueue } from '@/components/desk/ReportQueue';
import { useWaitingWork } from '@/components/desk/useWaitingWork';
import { DeadEnd } from '@/components/lists/DeadEnd';
import { BillingList } from '@/components/promotions/BillingList';
import { PromotionQueue } from '@/components/promotions/PromotionQueue';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

const PANELS = [
  { value: 'reports', label: 'Reports', Panel: ReportQueue },
  { value: 'promotions', label: 'Promotions', Panel: PromotionQueue },
  { value: 'orders', label: 'Orders', Panel: HelpQueue },
  { value: 'flagged', label: 'Flagged', Panel: FlagQueue },
  { value: 'members', label: 'Members', Panel: AccountSearch },
  { value: 'deletions', label: 'Deletions', Panel: PendingDeletions },
  { value: 'billing', label: 'Billing', Panel: BillingList },
  { value: 'log', label: 'Log', Panel: ActionLog },
] as const;

// In one row, half of the queues would lie beyond the edge of a phone.
const ROWS = [PANELS.slice(0, 4), PANELS.slice(4)];

export function DeskScreen({ route, navigation }: ScreenProps<'Desk'>): ReactElement {
  const { isModerator } = useMe();
  const waiting = useWaitingWork(isModerator);
  const { value, Panel } = PANELS.find((panel) => panel.value === route.params?.panel) ?? PANELS[0];
  return (
    <Screen header={<Header title="Moderator's desk" />}>
      {isModerator ? (
        <>
          {ROWS.map((tabs, row) => (
            <TopTabs
              key={row}
              scrollable
              tabs={tabs.map((tab) => ({ ...tab, waiting: waiting[tab.value] }))}
              value={value}
              onChange={(panel) => navigation.setParams({ panel })}
            />
          ))}
          <Panel />
        </>
      ) : (
        <DeadEnd
          icon="lock-outline"
          title="For moderators only"
          message="To tell them about something, use Report where you saw it."
        />
      )}
    </Screen>
  );
}
