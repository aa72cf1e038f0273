import type { FastifyInstance } from 'fastify';

import { createUnauthorizedError } from '../../plugins/authentication';
import { saveDeletedAccountTokens } from '../auth/tokens';
import { runSyncTransaction } from '../sync/syncTransaction';
import { releaseTeamData } from '../teams/departures';
import { verifyCurrentPassword } from './currentPassword';
import { notifyDevices } from './notifyDevices';

export async function deleteAccount(
  server: FastifyInstance,
  userId: string,
  password: string,
): Promise<void> {
  await verifyCurrentPassword(server, userId, password);
  await runSyncTransaction(server, userId, async (transaction) => {
    const { db } = transaction;
    // An overlapping request may have deleted the user while this one waited for the lock.
    if ((await db.user.count({ where: { id: userId } })) === 0) throw createUnauthorizedError();

    await releaseTeamData(transaction);
    await saveDeletedAccountTokens(db, userId);
    // Every remaining row of the user has a foreign key that cascades from this one.
    await db.user.delete({ where: { id: userId } });
    await notifyDevices(db, userId);
  });
}
