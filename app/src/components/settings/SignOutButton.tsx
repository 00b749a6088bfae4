import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTask } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { signOut } from '@/redux/signInAndOut';

export function SignOutButton(): ReactElement {
  const confirm = useConfirm();
  const [leave, leaving] = useTask(signOut);

  async function askAndLeave(): Promise<void> {
    const agreed = await confirm({
      title: 'Sign out?',
      message: "Drafts and messages that haven't been sent are erased from this device.",
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (agreed) await leave();
  }

  return <Button label="Sign out" variant="outline" loading={leaving} onPress={() => void askAndLeave()} />;
}
