import { z } from 'zod';

import { readSetting, writeSetting, type LocalSetting } from '@/data/repositories/settings';
import type { NotificationAccess } from '@/platform/notificationPermissions';

import type { Account } from '../auth/account';

const WAS_PROMPTED_SETTING: LocalSetting<boolean> = {
  key: 'notifications.wasPrompted',
  schema: z.boolean().default(false),
};

/** Android would show its prompt a second time. Here one refusal counts as `denied`, as on iOS. */
export async function getNotificationAccess({
  store,
  dependencies,
}: Account): Promise<NotificationAccess> {
  const wasPrompted = await store.read((context) => readSetting(context, WAS_PROMPTED_SETTING));
  const access = await dependencies.notificationPermissions.getAccess();
  const wasDenied = wasPrompted && access.permission === 'undetermined';
  return wasDenied ? { ...access, permission: 'denied' } : access;
}

/** Shows the system's prompt unless it has been answered. The write makes screens and the scheduler read the answer. */
export async function requestNotificationAccess(account: Account): Promise<NotificationAccess> {
  const access = await getNotificationAccess(account);
  if (access.permission !== 'undetermined') return access;
  await account.dependencies.notificationPermissions.requestPermission();
  await account.store.write((transaction) => writeSetting(transaction, WAS_PROMPTED_SETTING, true));
  return getNotificationAccess(account);
}
