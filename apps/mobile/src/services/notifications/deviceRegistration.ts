import { emptyReplySchema } from '@/data/api/sendRequest';
import type { DeviceToken, PushService } from '@/platform/pushService';

import type { Account } from '../auth/account';
import { coalesceRuns } from '../coalesceRuns';
import { isExpectedError } from '../errorMessage';

export async function uploadDeviceToken({ api }: Account, token: DeviceToken): Promise<void> {
  await api.send({ method: 'PUT', path: '/devices', body: token, replySchema: emptyReplySchema });
}

/**
 * Registers the device's token once notifications are allowed. It tries after each successful sync
 * until it succeeds. Returns a function that stops it.
 */
export function startDeviceRegistration(
  { sync, dependencies }: Account,
  pushService: PushService,
): () => void {
  let isPending = true;

  const registerDevice = coalesceRuns(async () => {
    if (!isPending) return;
    const { permission } = await dependencies.notificationPermissions.getAccess();
    const token = permission === 'granted' ? await pushService.getDeviceToken() : null;
    // The account may have been closed while the system was issuing the token.
    if (!token || !isPending) return;
    await pushService.register(token);
    isPending = false;
  });

  const unsubscribe = sync.status.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt === previousStatus.lastSyncedAt) return;
    registerDevice().catch((error: unknown) => {
      if (!isExpectedError(error)) dependencies.reportError(error);
    });
  });

  return () => {
    isPending = false;
    unsubscribe();
  };
}
