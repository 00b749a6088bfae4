import { useEffect } from 'react';

import { useAuctionRemindersQuery } from '@/api/watchlist';
import { onWindowFocus } from '@/platform/windowFocus';

import { syncReminders } from './reminders';

/** Keeps "Ending in 15 minutes" scheduled on the device for each auction that the member follows. */
export function EndingReminders(): null {
  const reminders = useAuctionRemindersQuery({}).currentData?.items;
  useEffect(() => {
    if (!reminders) return;
    const sync = (): void => void syncReminders(reminders);
    sync();
    // The member may be back from the system's settings, having allowed notifications or exact alarms.
    return onWindowFocus(sync);
  }, [reminders]);
  return null;
}
