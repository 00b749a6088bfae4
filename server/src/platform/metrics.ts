import { once } from 'node:events';
import { createServer } from 'node:http';

import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { SECOND } from './clock';
import { perServer, type Context } from './context';

const PREFIX = 'social_commerce_';

interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'route' | 'status'>;
  closingLagSeconds: Histogram;
}

export const metrics = perServer(({ connections }): Metrics => {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: `${PREFIX}sockets`,
    help: 'Signed-in sockets that this process holds.',
    registers,
    collect(): void {
      this.set(connections.all().length);
    },
  });
  return {
    registry,
    requestSeconds: new Histogram({
      name: `${PREFIX}request_seconds`,
      help: 'Time to answer a request, by route.',
      labelNames: ['route', 'status'],
      buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
      registers,
    }),
    closingLagSeconds: new Histogram({
      name: `${PREFIX}closing_lag_seconds`,
      help: "Time from an auction's end to its closing.",
      buckets: [0.25, 0.5, 1, 2, 5, 10, 60],
      registers,
    }),
  };
});

/** Serves the metrics on a port of their own, so that they are never public by accident. */
export async function serveMetrics(app: FastifyInstance, context: Context): Promise<void> {
  const { METRICS_PORT, METRICS_HOST } = context.settings;
  if (METRICS_PORT === undefined) return;
  const { registry, requestSeconds } = metrics(context);
  collectDefaultMetrics({ register: registry });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ? `${request.method} ${request.routeOptions.url}` : 'other';
    requestSeconds.observe({ route, status: reply.statusCode }, reply.elapsedTime / SECOND);
    done();
  });
  const server = createServer((_request, response) => {
    void registry
      .metrics()
      .then((text) => response.setHeader('content-type', registry.contentType).end(text));
  });
  await once(server.listen(METRICS_PORT, METRICS_HOST), 'listening');
  app.addHook('onClose', () => void server.close());
}
