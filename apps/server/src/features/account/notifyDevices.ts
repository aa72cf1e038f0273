import type { Db } from '../../database/client';
import { CHANGE_CHANNEL } from '../sync/changeLog';

/** Closes the event sockets of revoked sign-ins after the commit, so that those devices sign out. */
export async function notifyDevices(db: Db, userId: string): Promise<void> {
  await db.$executeRaw`SELECT pg_notify(${CHANGE_CHANNEL}, ${userId})`;
}
