/** Watchers and bidders are reminded this long before an auction ends. */
export const REMINDER_LEAD_MS = 15 * 60_000;

export const REMINDER_TITLE = 'Ending in 15 minutes';
