import type { ResetPasswordRequest } from '@longarc/core/api/account';
import { hash } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { resetAttempts } from '../auth/attemptLimit';
import { SIGN_IN_LIMIT } from '../auth/signIn';
import { runSyncTransaction } from '../sync/syncTransaction';
import { markEmailVerified } from './emailVerification';
import { consumeCode, createInvalidCodeError, recordCodeRequest, sendCode } from './mailedCodes';
import { notifyDevices } from './notifyDevices';

export async function sendResetCode(server: FastifyInstance, email: string): Promise<void> {
  await recordCodeRequest(server, email, 'passwordReset');
  const profile = await server.prisma.profile.findUnique({ where: { email } });
  if (profile) await sendCode(server, profile, 'passwordReset');
}

/** Sets the password and revokes every sign-in. The code also proves that the address is the user's. */
export async function resetPassword(
  server: FastifyInstance,
  { email, code, password }: ResetPasswordRequest,
): Promise<void> {
  const profile = await server.prisma.profile.findUnique({ where: { email } });
  if (!profile) throw createInvalidCodeError();
  await consumeCode(server, profile.id, 'passwordReset', code);

  const passwordHash = await hash(password);
  await runSyncTransaction(server, profile.id, async (transaction) => {
    const { db, userId } = transaction;
    await db.user.update({ where: { id: userId }, data: { passwordHash } });
    await db.signIn.deleteMany({ where: { userId } });
    await notifyDevices(db, userId);
    await markEmailVerified(transaction);
  });
  await resetAttempts(server.prisma, SIGN_IN_LIMIT, email);
}
