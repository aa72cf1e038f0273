import { invitationReplySchema, invitationRequestSchema } from '@longarc/core/api/teams';
import { idSchema } from '@longarc/core/rows/fields';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { sendMail } from '../../mail/sendMail';
import { ADDRESS_RATE_LIMIT } from '../../plugins/addressRateLimit';
import { runSyncTransaction } from '../sync/syncTransaction';
import { acceptInvitation, declineInvitation, withdrawInvitation } from './invitationAnswers';
import { buildInvitationMail } from './invitationMail';
import { saveInvitation } from './invitations';
import { getTeamAsOwner } from './teamAccess';

const paramsSchema = z.object({ id: idSchema });

const ANSWER_ROUTES = [
  { method: 'POST', url: '/invitations/:id/accept', operation: acceptInvitation },
  { method: 'POST', url: '/invitations/:id/decline', operation: declineInvitation },
  { method: 'DELETE', url: '/invitations/:id', operation: withdrawInvitation },
];

export const invitationRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/teams/:id/invitations',
    {
      config: { rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        params: paramsSchema,
        body: invitationRequestSchema,
        response: { 200: invitationReplySchema, 201: invitationReplySchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      const { isCreated, ...details } = await runSyncTransaction(
        server,
        caller.userId,
        async (transaction) => {
          const team = await getTeamAsOwner(
            transaction,
            params.id,
            'Only the team’s owner can invite people.',
          );
          const sender = await transaction.db.profile.findUniqueOrThrow({
            where: { id: caller.userId },
          });
          const result = await saveInvitation(transaction, team, body.email);
          return { ...result, teamName: team.name, senderName: sender.displayName };
        },
      );
      // The transaction may run more than once, and must not wait for the mail server.
      const isMailSent = await sendMail(server, buildInvitationMail(details));
      return reply.code(isCreated ? 201 : 200).send({ invitation: details.invitation, isMailSent });
    },
  );

  for (const { method, url, operation } of ANSWER_ROUTES) {
    server.route({
      method,
      url,
      schema: { params: paramsSchema },
      async handler({ caller, params }, reply) {
        await runSyncTransaction(server, caller.userId, (transaction) =>
          operation(transaction, params.id),
        );
        return reply.code(204).send();
      },
    });
  }
};
