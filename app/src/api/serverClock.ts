/** Readings closer than this to the current one differ by network delay, not by a wrong clock. */
const JITTER_MS = 1500;

let offsetMs: number | undefined;

/** The server's time in milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + (offsetMs ?? 0);
}

/** `askedAt` is the phone's time when the request left. The server read its clock between then and now. */
export function noteServerTime(serverTime: number, askedAt: number): void {
  if (!Number.isFinite(serverTime)) return;
  const atLeast = serverTime - Date.now();
  const atMost = serverTime - askedAt;
  // A slow answer only says that the offset is somewhere in a wide range, so it must not displace a quick one.
  const stillFits = offsetMs !== undefined && offsetMs >= atLeast && offsetMs <= atMost + JITTER_MS;
  if (!stillFits) offsetMs = atLeast;
}
