import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { HttpError } from '../../httpError';

export const healthRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get('/health', { config: { isPublic: true } }, async () => {
    try {
      await server.prisma.$queryRaw`SELECT 1`;
    } catch {
      throw new HttpError(503, 'database_unavailable', 'The database is not answering.');
    }
    return { status: 'ok' };
  });
};
