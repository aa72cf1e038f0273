import { requestEmailConfirmation } from '@/data/api/accountRequests';

import type { Account } from './account';

/** Confirms the address, and pulls the profile and the invitations that this makes visible. */
export async function confirmEmail({ api, sync }: Account, code: string): Promise<void> {
  await requestEmailConfirmation(api, code);
  // The address is confirmed even if this run fails, and the sync client retries by itself.
  await sync.syncNow().catch(() => {});
}
