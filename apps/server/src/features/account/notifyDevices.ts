import type { Db } from '../../database/client';
import { CHANGE_CHANNEL } from '../sync/changeLog';

/** Makes the user's connected devices pull after the commit, so that revoked ones sign out at once. */
export async function notifyDevices(db: Db, userId: string): Promise<void> {
  await db.$executeRaw`SELECT pg_notify(${CHANGE_CHANNEL}, ${userId})`;
}
