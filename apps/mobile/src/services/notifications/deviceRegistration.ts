import { emptyReplySchema } from '@/data/api/sendRequest';
import type { DeviceToken, PushService } from '@/platform/pushService';

import type { Account } from '../auth/account';
import { runAfterEachSync } from '../runAfterEachSync';

export async function uploadDeviceToken({ api }: Account, token: DeviceToken): Promise<void> {
  await api.send({ method: 'PUT', path: '/devices', body: token, replySchema: emptyReplySchema });
}

/**
 * Registers the device's token once notifications are allowed. It tries after each successful sync
 * until it succeeds. Returns a function that stops it.
 */
export function startDeviceRegistration(account: Account, pushService: PushService): () => void {
  let isPending = true;

  async function registerDevice(): Promise<void> {
    if (!isPending) return;
    const { permission } = await account.dependencies.notificationPermissions.getAccess();
    const token = permission === 'granted' ? await pushService.getDeviceToken() : null;
    // The account may have been closed while the system was issuing the token.
    if (!token || !isPending) return;
    await pushService.register(token);
    isPending = false;
  }

  const unsubscribe = runAfterEachSync(account, registerDevice);

  return () => {
    isPending = false;
    unsubscribe();
  };
}
