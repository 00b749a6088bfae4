// Metro keeps whatever a module imports, so each function comes from its own file.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { serverNow } from '@/api/serverClock';

/** An ISO timestamp, an ISO date (read as a local day), epoch milliseconds or a Date. */
type Moment = string | number | Date;

const HOUR = 60;
const DAY = 24 * HOUR;

function toDate(moment: Moment): Date {
  return typeof moment === 'string' ? parseISO(moment) : new Date(moment);
}

/** "6 Jan", with the year when it isn't this one. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const date = toDate(moment);
  return format(date, isSameYear(date, toDate(now)) ? 'd MMM' : 'd MMM yyyy');
}

/** "3:05 PM" */
export function formatClock(moment: Moment): string {
  return format(toDate(moment), 'h:mm a');
}

/** "6 Jan, 3:05 PM" */
export function formatDayAndClock(moment: Moment, now: Moment = Date.now()): string {
  return `${formatDay(moment, now)}, ${formatClock(moment)}`;
}

/** "Just now", "5m ago", "3h ago", "2d ago", and the day itself after a week. */
export function formatAgo(moment: Moment, now: Moment = serverNow()): string {
  const minutes = differenceInMinutes(toDate(now), toDate(moment));
  if (minutes < 1) return 'Just now';
  if (minutes < HOUR) return `${minutes}m ago`;
  if (minutes < DAY) return `${Math.floor(minutes / HOUR)}h ago`;
  if (minutes < 7 * DAY) return `${Math.floor(minutes / DAY)}d ago`;
  return formatDay(moment, now);
}
