import fastifyRateLimit from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import { API_PREFIX, SERVER_TIME_HEADER } from '@social-commerce/domain/api/endpoint';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { MINUTE } from '../clock';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { serveMetrics } from '../metrics';
import { serveSocket } from '../socket/serve-socket';
import { tooOften } from './failure';
import { registerRoutes } from './register-routes';
import { toFailure } from './to-failure';
import { readCertificate, secureTransport } from './transport';
import { serveWebBuild } from './web-build';

const MAX_JSON_BYTES = 64 * 1024;
const SLOWEST_UPLOAD_MS = 30 * MINUTE;
const REQUESTS_A_MINUTE = 1200;

function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name a content type even when they send no body.
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export async function buildApp(
  context: Context,
  features: Feature[],
  webFolder: string,
): Promise<FastifyInstance> {
  const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    const { status, detail } = toFailure(error, context.log, `${request.method} ${request.routeOptions.url}`);
    if (typeof detail.retryAfterSec === 'number') reply.header('retry-after', detail.retryAfterSec);
    void reply.code(status).type('application/json').send({ error: detail });
  };
  const app = Fastify({
    https: readCertificate(context.settings),
    trustProxy: context.settings.TRUSTED_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    frameworkErrors: sendError,
    // A request that is already on its way at shutdown is served, since the database is still open.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  secureTransport(app, context.settings);
  await serveMetrics(app, context);
  readJsonBodies(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock().getTime());
    done();
  });

  if (context.settings.RATE_LIMITS === 'on') {
    await app.register(fastifyRateLimit, {
      // After sign-in is checked, because a mobile carrier puts many members behind one address.
      hook: 'preParsing',
      max: REQUESTS_A_MINUTE,
      timeWindow: MINUTE,
      cache: 100_000,
      keyGenerator: (request) => request.viewer?.id ?? request.ip,
      errorResponseBuilder: (_request, { ttl }) => tooOften(ttl),
    });
  }
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Social Commerce API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());

  await serveSocket(
    app,
    context,
    Object.assign({}, ...features.map(({ frames }) => frames)) as Feature['frames'],
  );
  await registerRoutes(
    app,
    context,
    features.flatMap(({ routes = [] }) => routes),
  );
  await serveWebBuild(app, webFolder);
  return app;
}
