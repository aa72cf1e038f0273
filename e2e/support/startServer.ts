import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import { createDevServer } from '@longarc/dev/createDevServer';
import { createRecordingMailer } from '@longarc/dev/standIns/recordingMailer';
import { createTestDatabase } from '@longarc/server/test/testDatabase';

import { START_TIME } from './environment';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));

/** Serves the real API, on a database of its own, and the exported preview from one origin. */
export default async function startServer() {
  const database = await createTestDatabase();
  const clockOffsetMs = Date.parse(START_TIME) - Date.now();
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const server = createDevServer({
    databaseUrl: database.url,
    clock,
    mailer: createRecordingMailer(),
  });

  server.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, isPublic: true };
    });
    scope.addHook('onRequest', async (request, reply) => {
      // The API's policy forbids WebAssembly, and compressing the bundle only slows the tests.
      reply.removeHeader('content-security-policy');
      reply.raw.removeHeader('content-security-policy');
      request.headers['x-no-compression'] = 'true';
    });
    await scope.register(fastifyStatic, { root: PREVIEW_DIRECTORY, wildcard: false });
    scope.get('/*', (_request, reply) => reply.sendFile('index.html'));
  });

  process.env.E2E_SERVER_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  process.env.E2E_CLOCK_OFFSET_MS = String(clockOffsetMs);

  return async function stopServer() {
    await server.close();
    await database.drop();
  };
}
