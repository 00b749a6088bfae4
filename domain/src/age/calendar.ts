/** A day with no time or zone, as YYYY-MM-DD. Such strings sort by date. */
export type CalendarDate = string;

export interface LocalTime {
  date: CalendarDate;
  hour: number;
}

const MINUTE_MS = 60_000;

/** Tells the date and hour in one zone. It remembers the last minute asked for, since `Intl` is slow. */
export function localClock(timeZone: string): (instant: Date) => LocalTime {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  });
  let last: { minute: number; time: LocalTime } | undefined;
  return (instant) => {
    const minute = Math.floor(instant.getTime() / MINUTE_MS);
    if (last?.minute !== minute) {
      const { year, month, day, hour } = Object.fromEntries(
        format.formatToParts(instant).map((part) => [part.type, part.value]),
      );
      last = { minute, time: { date: `${year}-${month}-${day}`, hour: Number(hour) } };
    }
    return last.time;
  };
}

/** The latest birth date of someone who is at least `age` today. A 29 February birthday falls on 1 March. */
export function latestBirthDate(age: number, today: CalendarDate): CalendarDate {
  const year = Number(today.slice(0, 4)) - age;
  const monthAndDay = today.slice(5);
  const hasLeapDay = new Date(Date.UTC(year, 1, 29)).getUTCDate() === 29;
  return `${year}-${monthAndDay === '02-29' && !hasLeapDay ? '02-28' : monthAndDay}`;
}
