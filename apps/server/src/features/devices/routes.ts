import { deviceRequestSchema } from '@longarc/core/api/devices';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const deviceRoutes: FastifyPluginAsyncZod = async (server) => {
  server.put('/devices', { schema: { body: deviceRequestSchema } }, async (request, reply) => {
    // The token is the key, so it moves to the account that signed in on the device last.
    const deviceToken = { ...request.body, ...request.caller, updatedAt: server.clock.now() };
    await server.prisma.deviceToken.upsert({
      where: { token: deviceToken.token },
      create: deviceToken,
      update: deviceToken,
    });
    return reply.code(204).send();
  });
};
