import { startHealthTriggers } from '../health/healthTriggers';
import { startNotificationService } from '../notifications/notificationService';
import { startSyncTriggers } from '../sync/syncTriggers';
import type { Account, AccountService } from './account';

export function startAccountServices(account: Account): AccountService[] {
  return [
    startSyncTriggers(account),
    startHealthTriggers(account),
    startNotificationService(account),
  ];
}
