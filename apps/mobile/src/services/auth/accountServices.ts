import { startCompanionService } from '../companion/companionService';
import { startHealthTriggers } from '../health/healthTriggers';
import { startNotificationService } from '../notifications/notificationService';
import { startSyncTriggers } from '../sync/syncTriggers';
import type { Account, AccountService } from './account';

export function startAccountServices(account: Account): AccountService[] {
  return [
    startCompanionService(account),
    startSyncTriggers(account),
    startHealthTriggers(account),
    startNotificationService(account),
  ];
}
