import { verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { createUnauthorizedError } from '../../plugins/authentication';
import { recordAttempt, resetAttempts } from '../auth/attemptLimit';
import { SIGN_IN_LIMIT } from '../auth/signIn';

/** Throws a 403 error for a wrong password. A 401 would make the app refresh its tokens. */
export async function verifyCurrentPassword(
  { prisma, clock }: FastifyInstance,
  userId: string,
  password: string,
): Promise<void> {
  await recordAttempt(prisma, SIGN_IN_LIMIT, userId, clock.now());
  const user = await prisma.user.findUnique({ where: { id: userId } });
  if (!user) throw createUnauthorizedError();
  if (!(await verify(user.passwordHash, password))) {
    throw new HttpError(403, 'wrong_password', 'That isn’t your current password.');
  }
  await resetAttempts(prisma, SIGN_IN_LIMIT, userId);
}
