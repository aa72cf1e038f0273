import cors from '@fastify/cors';
import { createServer } from '@longarc/server/createServer';
import type { ServerDependencies } from '@longarc/server/dependencies';
import type { FastifyInstance } from 'fastify';

import type { RecordingMailer } from './standIns/recordingMailer';

const DEV_JWT_SECRET = 'longarc-development-secret-not-for-production';

type DevServerOptions = Pick<ServerDependencies, 'databaseUrl' | 'clock'> & {
  mailer: RecordingMailer;
};

/** Creates the real server, plus what the browser preview needs: CORS and a list of sent mail. */
export function createDevServer(
  options: DevServerOptions,
  previewOrigins: string[] = [],
): FastifyInstance {
  const server = createServer({ ...options, jwtSecret: DEV_JWT_SECRET, logger: { level: 'warn' } });
  server.register(cors, {
    origin: previewOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
  server.get('/dev/mail', { config: { isPublic: true } }, () => options.mailer.sentMessages);
  return server;
}
