import type { Reminder } from '@social-commerce/domain/watchlist/endpoints';
import { REMINDER_LEAD_MS, REMINDER_TITLE } from '@social-commerce/domain/watchlist/reminder';

import { pushGateway } from '@/platform/pushGateway';

const PREFIX = 'ending:';

let lastSync = Promise.resolve();

async function sync(reminders: readonly Reminder[]): Promise<void> {
  const wanted = new Map(reminders.map((reminder) => [PREFIX + reminder.listingId, reminder]));
  for (const id of await pushGateway.scheduledIds()) {
    if (id.startsWith(PREFIX) && !wanted.has(id)) await pushGateway.cancel(id);
  }
  for (const [id, { listingId, title, auctionEndsAt }] of wanted) {
    await pushGateway.schedule({
      id,
      at: Date.parse(auctionEndsAt) - REMINDER_LEAD_MS,
      title: REMINDER_TITLE,
      body: title,
      target: { type: 'listing', id: listingId },
    });
  }
}

/** Makes the device's ending reminders match the list. Calls take turns, so an older list never wins. */
export function syncReminders(reminders: readonly Reminder[]): Promise<void> {
  // A device that refuses reminders still gets the server's notification.
  lastSync = lastSync.then(() => sync(reminders)).catch(() => undefined);
  return lastSync;
}
