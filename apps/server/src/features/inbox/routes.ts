import { inboxReplySchema } from '@longarc/core/api/inbox';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { readInbox } from './readInbox';

export const inboxRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get('/inbox', { schema: { response: { 200: inboxReplySchema } } }, ({ caller }) =>
    readInbox(server.prisma, caller.userId, server.clock.now()),
  );
};
