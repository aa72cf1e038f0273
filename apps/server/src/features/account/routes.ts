import {
  changePasswordRequestSchema,
  confirmEmailRequestSchema,
  deleteAccountRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
} from '@longarc/core/api/account';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ADDRESS_RATE_LIMIT } from '../../plugins/addressRateLimit';
import { deleteAccount } from './deleteAccount';
import { confirmEmail, sendVerificationCode } from './emailVerification';
import { changePassword } from './passwordChange';
import { resetPassword, sendResetCode } from './passwordReset';

const SIGNED_IN_CONFIG = { rateLimit: ADDRESS_RATE_LIMIT };
const PUBLIC_CONFIG = { rateLimit: ADDRESS_RATE_LIMIT, isPublic: true };

export const accountRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/auth/email-verification',
    { config: SIGNED_IN_CONFIG },
    async ({ caller }, reply) => {
      await sendVerificationCode(server, caller.userId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/email-verification/confirm',
    { config: SIGNED_IN_CONFIG, schema: { body: confirmEmailRequestSchema } },
    async ({ caller, body }, reply) => {
      await confirmEmail(server, caller.userId, body.code);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/password-reset',
    { config: PUBLIC_CONFIG, schema: { body: resetCodeRequestSchema } },
    async ({ body }, reply) => {
      await sendResetCode(server, body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/password-reset/confirm',
    { config: PUBLIC_CONFIG, schema: { body: resetPasswordRequestSchema } },
    async ({ body }, reply) => {
      await resetPassword(server, body);
      return reply.code(204).send();
    },
  );

  server.put(
    '/account/password',
    { config: SIGNED_IN_CONFIG, schema: { body: changePasswordRequestSchema } },
    async ({ caller, body }, reply) => {
      await changePassword(server, caller, body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/account',
    { config: SIGNED_IN_CONFIG, schema: { body: deleteAccountRequestSchema } },
    async ({ caller, body }, reply) => {
      await deleteAccount(server, caller.userId, body.password);
      return reply.code(204).send();
    },
  );
};
