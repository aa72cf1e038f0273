import {
  createTeamRequestSchema,
  renameTeamRequestSchema,
  teamReplySchema,
} from '@longarc/core/api/teams';
import { idSchema } from '@longarc/core/rows/fields';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { HttpError } from '../../httpError';
import { runSyncTransaction } from '../sync/syncTransaction';
import { removeMember } from './removeMember';
import { getTeamAsMember, getTeamAsOwner } from './teamAccess';
import { createTeam, deleteTeam, renameTeam } from './teams';

const teamParamsSchema = z.object({ id: idSchema });

export const teamRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/teams',
    { schema: { body: createTeamRequestSchema, response: { 201: teamReplySchema } } },
    async ({ caller, body }, reply) => {
      const team = await runSyncTransaction(server, caller.userId, (transaction) =>
        createTeam(transaction, body),
      );
      return reply.code(201).send({ team });
    },
  );

  server.patch(
    '/teams/:id',
    {
      schema: {
        params: teamParamsSchema,
        body: renameTeamRequestSchema,
        response: { 200: teamReplySchema },
      },
    },
    ({ caller, params, body }) =>
      runSyncTransaction(server, caller.userId, async (transaction) => {
        const team = await getTeamAsOwner(
          transaction,
          params.id,
          'Only its owner can rename a team.',
        );
        return { team: await renameTeam(transaction, team, body.name) };
      }),
  );

  server.delete(
    '/teams/:id',
    { schema: { params: teamParamsSchema } },
    async ({ caller, params }, reply) => {
      await runSyncTransaction(server, caller.userId, async (transaction) => {
        const team = await getTeamAsOwner(
          transaction,
          params.id,
          'Only its owner can delete a team.',
        );
        await deleteTeam(transaction, team);
      });
      return reply.code(204).send();
    },
  );

  server.delete(
    '/teams/:id/members/:userId',
    { schema: { params: teamParamsSchema.extend({ userId: idSchema }) } },
    async ({ caller, params }, reply) => {
      await runSyncTransaction(server, caller.userId, async (transaction) => {
        const team = await getTeamAsMember(transaction, params.id);
        if (caller.userId !== team.ownerId && caller.userId !== params.userId) {
          throw new HttpError(403, 'forbidden', 'Only the team’s owner can remove members.');
        }
        if (!team.memberIds.includes(params.userId)) {
          throw new HttpError(404, 'not_found', 'This person isn’t in the team.');
        }
        await removeMember(transaction, team, params.userId);
      });
      return reply.code(204).send();
    },
  );
};
