import { createSignal } from './signal';

interface Connection {
  /** What the device says. */
  hasNetwork: boolean;
  /** How the latest requests went. */
  server: 'answering' | 'slow' | 'unreachable';
}

const SLOW_AFTER_MS = 4000;

let connection: Connection = { hasNetwork: true, server: 'answering' };
const overdue = new Set<number>();
let requestsMade = 0;
let newestPrompt = 0;

export const connectionChanged = createSignal<Connection>();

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

/** A socket that connects shows that the server is there, but not that it is quick. */
export function noteReached(): void {
  if (connection.server === 'unreachable') noteConnection({ server: 'answering' });
}

/**
 * Call as a request starts, and call the result as it ends. The server stays slow until nothing is overdue
 * and a later request has had a prompt answer, so the banner and the buttons don't flicker with each reply.
 */
export function timeRequest(): (answered: boolean) => void {
  const turn = ++requestsMade;
  const timer = setTimeout(() => {
    overdue.add(turn);
    if (connection.server === 'answering') noteConnection({ server: 'slow' });
  }, SLOW_AFTER_MS);

  return (answered) => {
    clearTimeout(timer);
    const late = overdue.delete(turn);
    if (!answered) return noteConnection({ server: 'unreachable' });
    if (!late) newestPrompt = Math.max(newestPrompt, turn);
    noteConnection({ server: overdue.size > 0 || newestPrompt < turn ? 'slow' : 'answering' });
  };
}
