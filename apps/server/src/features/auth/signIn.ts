import type { AuthReply, SignInRequest } from '@longarc/core/api/auth';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { findVisibleRow } from '../sync/readRows';
import { recordAttempt, resetAttempts, type AttemptLimit } from './attemptLimit';
import { createSignIn } from './tokens';

export const SIGN_IN_LIMIT: AttemptLimit = {
  action: 'signIn',
  maxAttemptCount: 10,
  windowMs: 15 * 60_000,
};

export async function signIn(
  server: FastifyInstance,
  { email, password }: SignInRequest,
): Promise<AuthReply> {
  const { prisma, clock } = server;
  await recordAttempt(prisma, SIGN_IN_LIMIT, email, clock.now());

  const user = await prisma.user.findFirst({ where: { profile: { email } } });
  if (!user) {
    // Hashing makes an unknown address take as long as a wrong password.
    await hash(password);
    throw createCredentialsError();
  }
  if (!(await verify(user.passwordHash, password))) throw createCredentialsError();

  const profile = await findVisibleRow(prisma, user.id, 'profile', user.id);
  if (!profile) throw createCredentialsError();
  await resetAttempts(prisma, SIGN_IN_LIMIT, email);
  return { ...(await createSignIn(server, user.id)), profile: profile.row };
}

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'That e-mail and password don’t match.');
}
