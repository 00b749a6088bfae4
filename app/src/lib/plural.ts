const GROUPED = new Intl.NumberFormat('en');

/** "1 bid", "1,200 bids", "2 people" */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${GROUPED.format(count)} ${count === 1 ? one : many}`;
}

/** "999", "1.2K", "34K", "1.5M": for a button with little room. It never rounds up. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [scaled, unit] = count < 1e6 ? [count / 1000, 'K'] : [count / 1e6, 'M'];
  return `${scaled < 10 ? Math.floor(scaled * 10) / 10 : Math.floor(scaled)}${unit}`;
}
