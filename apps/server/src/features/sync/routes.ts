import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@longarc/core/api/sync';
import { LIMITS } from '@longarc/core/limits';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { HttpError } from '../../httpError';
import { resolveClockLead } from './clockLead';
import { getEpoch, parseCursor } from './cursor';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { runSyncTransaction } from './syncTransaction';

export const syncRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/sync/push',
    {
      bodyLimit: LIMITS.pushByteCount,
      schema: { body: pushRequestSchema, response: { 200: pushReplySchema } },
    },
    async ({ caller, body }) => {
      if (body.changes.length > LIMITS.pushChangeCount) {
        throw new HttpError(
          413,
          'too_large',
          `Send at most ${LIMITS.pushChangeCount} changes at a time.`,
        );
      }
      // After a restore the changes may refer to rows that the device has yet to resend.
      if (body.cursor) parseCursor(body.cursor, await getEpoch(server.prisma));

      const clockLeadMs = await resolveClockLead(
        server.prisma,
        caller.signInId,
        body.sentAt,
        server.clock.now(),
      );
      const rejected = await runSyncTransaction(server, caller.userId, (transaction) =>
        pushChanges(transaction, body.changes, clockLeadMs),
      );
      return { rejected };
    },
  );

  server.get(
    '/sync/pull',
    { schema: { querystring: pullQuerySchema, response: { 200: pullReplySchema } } },
    ({ caller, query }) => pullChanges(server.prisma, caller.userId, query.since),
  );
};
