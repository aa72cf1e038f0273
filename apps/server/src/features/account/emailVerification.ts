import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { sendMail } from '../../mail/sendMail';
import { runSyncTransaction, type SyncTransaction } from '../sync/syncTransaction';
import { buildCodeMessage } from './codeMessages';
import { consumeCode, generateCode, recordCodeRequest, saveCode } from './mailedCodes';

/** Mails a new code. It replaces the previous one only after the mail server has accepted it. */
export async function sendVerificationCode(server: FastifyInstance, userId: string): Promise<void> {
  const { email } = await server.prisma.profile.findUniqueOrThrow({ where: { id: userId } });
  await recordCodeRequest(server, email, 'emailVerification');

  const { code, codeHash } = await generateCode();
  const isMailSent = await sendMail(server, buildCodeMessage(email, 'emailVerification', code));
  if (!isMailSent) {
    throw new HttpError(503, 'mail_failed', 'We couldn’t send the e-mail. Try again in a moment.');
  }
  await saveCode(server, userId, 'emailVerification', codeHash);
}

export async function confirmEmail(
  server: FastifyInstance,
  userId: string,
  code: string,
): Promise<void> {
  // A request that is repeated after a lost reply succeeds, although its code is used up.
  const { emailVerified } = await server.prisma.profile.findUniqueOrThrow({
    where: { id: userId },
  });
  if (emailVerified) return;

  const result = await consumeCode(server, userId, 'emailVerification', code);
  if (result === 'expired') {
    throw new HttpError(410, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  if (result === 'invalid') {
    throw new HttpError(400, 'invalid_code', 'That code doesn’t match. Check the latest e-mail.');
  }
  await runSyncTransaction(server, userId, markEmailVerified);
}

export async function markEmailVerified({ db, userId, logChange }: SyncTransaction): Promise<void> {
  logChange([userId], 'profile', userId);
  await db.profile.update({ where: { id: userId }, data: { emailVerified: true } });
}
