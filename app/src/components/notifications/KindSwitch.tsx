import type { OptionalKind } from '@social-commerce/domain/notifications/schemas';
import { useState, type ReactElement } from 'react';

import { useChooseNotificationMutation } from '@/api/notifications';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';

import { KIND_LOOKS } from './notificationKinds';

export function KindSwitch({ kind, wanted }: { kind: OptionalKind; wanted: boolean }): ReactElement {
  const [choose, saving] = useAction(useChooseNotificationMutation());
  // The switch moves at once, and shows the saved choice again when that changes or the save fails.
  const [pressed, setPressed] = useState<boolean>();
  if (pressed === wanted && !saving) setPressed(undefined);

  async function change(value: boolean): Promise<void> {
    if (saving) return;
    setPressed(value);
    if (!(await choose({ params: { kind }, body: { wanted: value } }))) setPressed(undefined);
  }

  return (
    <SwitchRow
      label={KIND_LOOKS[kind].label}
      value={pressed ?? wanted}
      onChange={(value) => void change(value)}
    />
  );
}
