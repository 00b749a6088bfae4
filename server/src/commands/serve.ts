import { readSettings } from '../platform/settings';
import { startServer, type RunningServer } from '../server';

export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop()));
}

export async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  stopOnSignal(server);
  server.context.log.info({ url: server.url }, `Listening on ${server.url}`);
}
