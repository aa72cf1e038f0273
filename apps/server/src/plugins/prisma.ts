import createPlugin from 'fastify-plugin';

import { createPrismaClient } from '../database/client';
import type { PrismaClient } from '../generated/client';

declare module 'fastify' {
  interface FastifyInstance {
    prisma: PrismaClient;
  }
}

export const prismaPlugin = createPlugin<{ databaseUrl: string }>(async (server, options) => {
  server.decorate('prisma', createPrismaClient(options.databaseUrl));
  server.addHook('onClose', () => server.prisma.$disconnect());
});
