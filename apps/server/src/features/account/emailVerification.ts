import type { FastifyInstance } from 'fastify';

import { runSyncTransaction, type SyncTransaction } from '../sync/syncTransaction';
import { consumeCode, recordCodeRequest, sendCode } from './mailedCodes';

export async function sendVerificationCode(server: FastifyInstance, userId: string): Promise<void> {
  const profile = await server.prisma.profile.findUniqueOrThrow({ where: { id: userId } });
  await recordCodeRequest(server, profile.email, 'emailVerification');
  await sendCode(server, profile, 'emailVerification');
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

  await consumeCode(server, userId, 'emailVerification', code);
  await runSyncTransaction(server, userId, markEmailVerified);
}

export async function markEmailVerified({ db, userId, logChange }: SyncTransaction): Promise<void> {
  logChange([userId], 'profile', userId);
  await db.profile.update({ where: { id: userId }, data: { emailVerified: true } });
}
