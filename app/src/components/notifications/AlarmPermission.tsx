import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { alertTray } from '@/platform/alertTray';
import { onWindowFocus } from '@/platform/windowFocus';

/** Android 14 and later start with exact alarms off, and only its settings can turn them on. */
export function AlarmPermission({ className }: { className?: string }): ReactElement | null {
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const check = (): void => void alertTray.exactAlarms?.isAllowed().then(setAllowed);
    check();
    return onWindowFocus(check);
  }, []);

  if (allowed) return null;
  return (
    <Notice
      icon="alarm"
      title="Auction reminders may come late"
      message='Allow "Alarms and reminders", so that a sleeping phone still tells you before an auction ends.'
      action={{ label: 'Open settings', onPress: () => void alertTray.exactAlarms?.openSettings() }}
      className={className}
    />
  );
}
