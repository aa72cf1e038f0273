import {
  activeSessionReplySchema,
  finishSessionRequestSchema,
  sessionCommandRequestSchema,
  sessionConflictReplySchema,
  sessionReplySchema,
  startSessionRequestSchema,
} from '@longarc/core/api/sessions';
import { idSchema } from '@longarc/core/rows/fields';
import {
  finishSessionAsUser,
  pauseSession,
  resumeSession,
} from '@longarc/core/sessions/transitions';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { runSyncTransaction } from '../sync/syncTransaction';
import { applyCommand, getSession, startSession } from './commands';
import { findActiveSession } from './saveSessions';

const COMMAND_ROUTES = [
  { action: 'pause', transition: pauseSession, bodySchema: sessionCommandRequestSchema },
  { action: 'resume', transition: resumeSession, bodySchema: sessionCommandRequestSchema },
  { action: 'finish', transition: finishSessionAsUser, bodySchema: finishSessionRequestSchema },
];

export const sessionRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/sessions/start',
    {
      schema: {
        body: startSessionRequestSchema,
        response: {
          200: sessionReplySchema,
          201: sessionReplySchema,
          409: sessionConflictReplySchema,
        },
      },
    },
    async ({ caller, body }, reply) => {
      const { session, isCreated } = await runSyncTransaction(
        server,
        caller.userId,
        (transaction) => startSession(transaction, body),
      );
      return reply.code(isCreated ? 201 : 200).send({ session });
    },
  );

  for (const { action, transition, bodySchema } of COMMAND_ROUTES) {
    server.post(
      `/sessions/:id/${action}`,
      {
        schema: {
          params: z.object({ id: idSchema }),
          body: bodySchema,
          response: { 200: sessionReplySchema },
        },
      },
      async ({ caller, params, body }) => ({
        session: await runSyncTransaction(server, caller.userId, (transaction) =>
          applyCommand(transaction, params.id, transition, body),
        ),
      }),
    );
  }

  server.get(
    '/sessions/active',
    { schema: { response: { 200: activeSessionReplySchema } } },
    async ({ caller }) => {
      const active = await findActiveSession(server.prisma, caller.userId);
      return { session: active?.row ?? null };
    },
  );

  server.get(
    '/sessions/:id',
    { schema: { params: z.object({ id: idSchema }), response: { 200: sessionReplySchema } } },
    async ({ caller, params }) => {
      const { row } = await getSession({ db: server.prisma, userId: caller.userId }, params.id);
      return { session: row };
    },
  );
};
