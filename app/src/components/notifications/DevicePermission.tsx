import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTask } from '@/hooks/useAction';
import { alertTray } from '@/platform/alertTray';
import { onWindowFocus } from '@/platform/windowFocus';

import { AlarmPermission } from './AlarmPermission';
import { registerDevice } from './registerDevice';

/** Offers to turn notifications on for this device, and then to let reminders come on time. */
export function DevicePermission({ className }: { className?: string }): ReactElement | null {
  const [allowed, setAllowed] = useState(true);
  const [refused, setRefused] = useState(false);
  const [turnOn, busy] = useTask(async () => {
    const granted = await registerDevice();
    setAllowed(granted);
    setRefused(!granted);
  });

  useEffect(() => {
    const check = (): void => void alertTray.isAllowed().then(setAllowed);
    check();
    return onWindowFocus(check);
  }, []);

  if (allowed) return <AlarmPermission className={className} />;
  const { openSettings } = alertTray;
  const settings = openSettings && { label: 'Open settings', onPress: (): void => void openSettings() };
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off on this device"
      message={
        refused
          ? `Allow them in your ${settings ? 'phone' : 'browser'}'s settings. They still show in the app.`
          : "Turn them on to hear when you're outbid, get an order or get a message."
      }
      action={refused ? settings : { label: 'Turn on', loading: busy, onPress: () => void turnOn() }}
      className={className}
    />
  );
}
