import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerDependencies } from './dependencies';
import { accountRoutes } from './features/account/routes';
import { authRoutes } from './features/auth/routes';
import { deviceRoutes } from './features/devices/routes';
import { healthRoutes } from './features/health/routes';
import { inboxRoutes } from './features/inbox/routes';
import { sessionRoutes } from './features/sessions/routes';
import { syncEventRoutes } from './features/sync/eventRoutes';
import { syncRoutes } from './features/sync/routes';
import { invitationRoutes } from './features/teams/invitationRoutes';
import { teamRoutes } from './features/teams/routes';
import { addressRateLimitPlugin } from './plugins/addressRateLimit';
import { authenticationPlugin } from './plugins/authentication';
import { connectionDrainingPlugin } from './plugins/connectionDraining';
import { credentialCleanupPlugin } from './plugins/credentialCleanup';
import { emptyBodyPlugin } from './plugins/emptyBody';
import { errorHandlerPlugin, sendErrorReply } from './plugins/errorHandler';
import { openApiPlugin } from './plugins/openApi';
import { prismaPlugin } from './plugins/prisma';

export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { databaseUrl, jwtSecret, logger, trustProxy } = dependencies;
  const server = Fastify({ logger, trustProxy, frameworkErrors: sendErrorReply });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.decorate('clock', dependencies.clock);
  server.decorate('mailer', dependencies.mailer);

  server.register(errorHandlerPlugin);
  server.register(connectionDrainingPlugin);
  server.register(emptyBodyPlugin);
  server.register(helmet);
  server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  server.register(websocket, { options: { maxPayload: 128 } });
  server.register(prismaPlugin, { databaseUrl });
  server.register(credentialCleanupPlugin);
  server.register(addressRateLimitPlugin);
  server.register(authenticationPlugin, { jwtSecret });
  server.register(openApiPlugin);

  server.register(healthRoutes);
  server.register(authRoutes);
  server.register(accountRoutes);
  server.register(deviceRoutes);
  server.register(sessionRoutes);
  server.register(syncRoutes);
  server.register(syncEventRoutes, { databaseUrl });
  server.register(teamRoutes);
  server.register(invitationRoutes);
  server.register(inboxRoutes);
  return server;
}
