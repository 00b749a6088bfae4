import { createSignal } from './signal';

interface Connection {
  /** What the device says. */
  hasNetwork: boolean;
  /** How the latest request went. */
  server: 'answering' | 'slow' | 'unreachable';
}

let connection: Connection = { hasNetwork: true, server: 'answering' };

export const connectionChanged = createSignal<Connection>();

export function isOnline(): boolean {
  return connection.hasNetwork && connection.server === 'answering';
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
