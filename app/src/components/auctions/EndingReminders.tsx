import { useEffect } from 'react';

import { useAuctionRemindersQuery } from '@/api/watchlist';

import { syncReminders } from './reminders';

/** Keeps "Ending in 15 minutes" scheduled on the device for each auction that the member follows. */
export function EndingReminders(): null {
  const reminders = useAuctionRemindersQuery({}).currentData?.items;
  useEffect(() => {
    if (reminders) void syncReminders(reminders);
  }, [reminders]);
  return null;
}
