import type { ResetPasswordRequest } from '@longarc/core/api/account';
import { hash } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { sendMail } from '../../mail/sendMail';
import { resetAttempts } from '../auth/attemptLimit';
import { SIGN_IN_LIMIT } from '../auth/signIn';
import { runSyncTransaction } from '../sync/syncTransaction';
import { buildCodeMessage } from './codeMessages';
import { markEmailVerified } from './emailVerification';
import { consumeCode, generateCode, recordCodeRequest, saveCode } from './mailedCodes';
import { notifyDevices } from './notifyDevices';

/**
 * Mails a code if `email` has an account. It hashes a code either way and does not wait for the mail
 * server, so that a slow or failed delivery does not reveal the account.
 */
export async function sendResetCode(server: FastifyInstance, email: string): Promise<void> {
  await recordCodeRequest(server, email, 'passwordReset');
  const { code, codeHash } = await generateCode();
  const profile = await server.prisma.profile.findUnique({ where: { email } });
  if (!profile) return;

  await saveCode(server, profile.id, 'passwordReset', codeHash);
  void sendMail(server, buildCodeMessage(email, 'passwordReset', code));
}

/** Sets the password and revokes every sign-in. The code also proves that the address is the user's. */
export async function resetPassword(
  server: FastifyInstance,
  { email, code, password }: ResetPasswordRequest,
): Promise<void> {
  const profile = await server.prisma.profile.findUnique({ where: { email } });
  // Only an account can have an expired code, so every refusal gets the same reply.
  if (!profile || (await consumeCode(server, profile.id, 'passwordReset', code)) !== 'accepted') {
    throw new HttpError(
      400,
      'invalid_code',
      'That code doesn’t match or has expired. Check the latest e-mail, or send a new code.',
    );
  }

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
