import { requestEmailConfirmation } from '@/data/api/accountRequests';

import { attemptSync } from '../attemptSync';
import type { Account } from './account';

/** Confirms the address, and pulls the profile and the invitations that this makes visible. */
export async function confirmEmail(account: Account, code: string): Promise<void> {
  await requestEmailConfirmation(account.api, code);
  await attemptSync(account);
}
