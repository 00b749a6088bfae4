import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@social-commerce/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';

import { notFound } from './failure';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build when there is one. Any other page address is one of the app's own links. */
export async function serveWebBuild(app: FastifyInstance, folder: string): Promise<void> {
  const isBuilt = existsSync(path.join(folder, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !request.url.startsWith(API_PREFIX) && !HASHED_NAME.test(request.url);
    if (isBuilt && isPage) return reply.sendFile('index.html');
    throw notFound('route');
  });
}
