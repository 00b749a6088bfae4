import { createSignal } from './signal';

interface Connection {
  /** What the device says. */
  hasNetwork: boolean;
  /** How the latest requests went. */
  server: 'answering' | 'slow' | 'unreachable';
}

const QUIET_AFTER_MS = 2000;
const SLOW_AFTER_MS = 4000;

let connection: Connection = { hasNetwork: true, server: 'answering' };
let requestsUnderWay = 0;
let silence: ReturnType<typeof setTimeout> | undefined;

export const connectionChanged = createSignal<Connection>();
/** There is still time to ask for a sign of life before the server counts as slow. */
export const serverWentQuiet = createSignal();

export function isOnline(): boolean {
  return connection.hasNetwork && connection.server === 'answering';
}

export function isSlow(): boolean {
  return connection.hasNetwork && connection.server === 'slow';
}

export function hasNetwork(): boolean {
  return connection.hasNetwork;
}

export function noteConnection(change: Partial<Connection>): void {
  const next = { ...connection, ...change };
  if (next.hasNetwork === connection.hasNetwork && next.server === connection.server) return;
  connection = next;
  connectionChanged.emit(connection);
}

/** Starts the wait for a sign of life anew, if any request is under way. */
function timeSilence(): void {
  clearTimeout(silence);
  if (requestsUnderWay === 0) return;
  silence = setTimeout(() => {
    silence = setTimeout(() => {
      if (connection.server === 'answering') noteConnection({ server: 'slow' });
    }, SLOW_AFTER_MS - QUIET_AFTER_MS);
    serverWentQuiet.emit();
  }, QUIET_AFTER_MS);
}

/** An answer, however late, or a socket that connects. */
export function noteReached(): void {
  timeSilence();
  noteConnection({ server: 'answering' });
}

/** A frame shows that the server is alive, but an old link may outlast the way there for new requests. */
export function noteFrame(): void {
  if (connection.server !== 'unreachable') noteReached();
}

/**
 * Call as a request starts, and call the result as it ends. Only the silence of the whole server counts as slow,
 * since one hung read must not stop a bid.
 */
export function timeRequest(): (answered: boolean) => void {
  const askedAt = Date.now();
  if (++requestsUnderWay === 1) timeSilence();

  return (answered) => {
    if (--requestsUnderWay === 0) clearTimeout(silence);
    if (answered) return noteReached();
    const hungAlone = Date.now() - askedAt > SLOW_AFTER_MS && connection.server === 'answering';
    if (!hungAlone) noteConnection({ server: 'unreachable' });
  };
}
