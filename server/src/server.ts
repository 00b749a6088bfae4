import path from 'node:path';

import { features } from './features';
import { SECOND, systemClock, type Clock } from './platform/clock';
import { openContext, type Context } from './platform/context';
import { buildApp } from './platform/http/build-app';
import type { Route } from './platform/http/route';
import { refuseOpenPlainText } from './platform/http/transport';
import { createJobRunner } from './platform/jobs';
import { PACKAGE_FOLDER } from './platform/package-folder';
import type { Settings } from './platform/settings';

const SHUTDOWN_GRACE_MS = 10 * SECOND;
// After a restart, every open app reconnects within moments.
const WAITING_CONNECTIONS = 16_384;

export interface ServerOptions {
  clock?: Clock;
  webDir?: string;
}

export interface RunningServer {
  url: string;
  context: Context;
  routes: Route[];
  /** Runs every timed job once, now. */
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = systemClock, webDir = path.join(PACKAGE_FOLDER, 'dist/web') } = options;
  refuseOpenPlainText(settings);
  const context = await openContext(settings, clock);
  const parts = features.map((create) => create(context));
  const jobs = createJobRunner(
    parts.flatMap((part) => part.jobs ?? []),
    context.log,
  );
  const app = await buildApp(context, parts, webDir);

  const stop = async (): Promise<void> => {
    const impatience = setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(impatience);
    await jobs.stop();
    for (const part of parts) await part.stop?.();
    await context.close();
  };
  try {
    await jobs.start();
    const url = await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS });
    return {
      url,
      context,
      routes: parts.flatMap((part) => part.routes ?? []),
      runJobs: () => jobs.runAll(),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
