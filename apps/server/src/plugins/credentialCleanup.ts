import createPlugin from 'fastify-plugin';

import type { Db } from '../database/client';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1_000;
/** For this long an expired code is answered as expired, and not as wrong. */
const EXPIRED_CODE_RETENTION_MS = 24 * 60 * 60 * 1_000;

/** Deletes expired tokens and codes at start-up and then hourly. Instances may overlap in this. */
export const credentialCleanupPlugin = createPlugin(async (server) => {
  let timer: NodeJS.Timeout | undefined;
  let latestCleanup = Promise.resolve();

  function startCleanup() {
    latestCleanup = deleteExpiredCredentials(server.prisma, server.clock.now()).catch(
      (error: unknown) => server.log.warn(error, 'Expired credentials could not be deleted'),
    );
  }

  server.addHook('onReady', async () => {
    startCleanup();
    timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await latestCleanup;
  });
});

async function deleteExpiredCredentials(db: Db, now: Date): Promise<void> {
  await db.refreshToken.deleteMany({ where: { expiresAt: { lte: now } } });
  await db.deletedAccountToken.deleteMany({ where: { expiresAt: { lte: now } } });
  await db.$executeRaw`
    DELETE FROM "SignIn" WHERE NOT EXISTS (SELECT FROM "RefreshToken" WHERE "signInId" = "SignIn".id)`;
  await db.mailedCode.deleteMany({
    where: { expiresAt: { lte: new Date(now.getTime() - EXPIRED_CODE_RETENTION_MS) } },
  });
}
