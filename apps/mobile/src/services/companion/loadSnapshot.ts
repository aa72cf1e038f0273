import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';

import type { AuthService } from '../auth/authService';
import { buildCompanionSnapshot } from './buildSnapshot';

/** Builds the current snapshot with or without the app open. Returns null while signed out. */
export async function loadSnapshot(auth: AuthService): Promise<CompanionSnapshot | null> {
  const account = await auth.restoreAccount();
  if (!account) return null;

  const now = account.dependencies.clock.now();
  const snapshot = await account.store.read((context) => buildCompanionSnapshot(context, now));
  // A sign-out during the read has cleared the surfaces, and they must stay clear.
  return auth.state.getState().account === account ? snapshot : null;
}
