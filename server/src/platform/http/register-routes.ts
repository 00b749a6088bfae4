import { API_PREFIX, successStatus, type Endpoint } from '@social-commerce/domain/api/endpoint';
import { errorBodySchema, fieldProblems } from '@social-commerce/domain/api/errors';
import type { FastifyInstance, FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';

import { admit, type Viewer } from '../../access/viewer';
import { signInCache } from '../../accounts/sign-in-cache';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { invalidFields, notFound } from './failure';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

function schemaOf({ summary, path, params, query, body, response }: Endpoint, status: number): FastifySchema {
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [status]: response ?? z.null(), '4xx': errorBodySchema },
  };
}

function optionsOf(context: Context, route: Route): RouteOptions {
  const { endpoint, audience, perMinute } = route;
  const status = successStatus(endpoint);
  const signIns = signInCache(context);
  return {
    method: endpoint.method,
    url: API_PREFIX + endpoint.path,
    schema: { ...schemaOf(endpoint, status), ...(audience === 'anyone' && { security: [] }) },
    config: perMinute === undefined ? {} : { rateLimit: { max: perMinute, timeWindow: MINUTE } },
    ...(audience !== 'anyone' && {
      onRequest: (request, _reply, done) => {
        const token = request.headers.authorization?.replace(/^bearer +/i, '') ?? '';
        const remembered = signIns.rememberedViewer(token);
        if (remembered) {
          request.viewer = admit(remembered, audience);
          return done();
        }
        signIns
          .viewerOfToken(token)
          .then((viewer) => void (request.viewer = admit(viewer, audience)))
          .then(done, done);
      },
    }),
    handler: (request, reply) => {
      const { params, query, body, viewer } = request;
      reply.code(status);
      return route.handle({ params, query, body, viewer, request, reply });
    },
  };
}

export async function registerRoutes(app: FastifyInstance, context: Context, routes: Route[]): Promise<void> {
  app.decorateRequest('viewer', null);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const parsed = schema.safeParse(input ?? {});
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound('page') : invalidFields(fieldProblems(parsed.error)) };
  });
  // The test client checks every answer against its schema, extra fields included, so serving needn't.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  for (const route of routes.filter(({ rawBody }) => !rawBody)) app.route(optionsOf(context, route));
  await app.register((raw, _options, done) => {
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));
    for (const route of routes.filter(({ rawBody }) => rawBody)) raw.route(optionsOf(context, route));
    done();
  });
}
