import {
  authReplySchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  tokenPairSchema,
} from '@longarc/core/api/auth';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ADDRESS_RATE_LIMIT } from '../../plugins/addressRateLimit';
import { notifyDevices } from '../account/notifyDevices';
import { signIn } from './signIn';
import { signUp } from './signUp';
import { createSignIn, rotateTokens } from './tokens';

export const authRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/auth/signup',
    {
      config: { isPublic: true, rateLimit: ADDRESS_RATE_LIMIT },
      schema: { body: signUpRequestSchema, response: { 201: authReplySchema } },
    },
    async (request, reply) => reply.code(201).send(await signUp(server, request.body)),
  );

  server.post(
    '/auth/signin',
    {
      config: { isPublic: true, rateLimit: ADDRESS_RATE_LIMIT },
      schema: { body: signInRequestSchema, response: { 200: authReplySchema } },
    },
    (request) => signIn(server, request.body),
  );

  server.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: { body: refreshRequestSchema, response: { 200: tokenPairSchema } },
    },
    (request) => rotateTokens(server, request.body.refreshToken),
  );

  server.post('/auth/signout', async ({ caller }, reply) => {
    await server.prisma.signIn.deleteMany({ where: { id: caller.signInId } });
    await notifyDevices(server.prisma, caller.userId);
    return reply.code(204).send();
  });

  server.post(
    '/auth/companion-tokens',
    { schema: { response: { 201: tokenPairSchema } } },
    async ({ caller }, reply) =>
      reply.code(201).send(await createSignIn(server, caller.userId, caller.signInId)),
  );
};
