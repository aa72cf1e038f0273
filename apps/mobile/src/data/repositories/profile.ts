import type { Profile } from '@longarc/core/rows/profile';

import type { ReadContext, Transaction } from '../db/localStore';
import { findRow, updateRow, type RowPatch } from './rows';

export async function getProfile(context: ReadContext): Promise<Profile> {
  const profile = await findRow(context, 'profile', context.userId);
  if (!profile) throw new Error(`The local store has no profile for userId ${context.userId}`);
  return profile;
}

export function updateProfile(
  transaction: Transaction,
  patch: RowPatch<'profile'>,
): Promise<Profile> {
  return updateRow(transaction, 'profile', transaction.userId, patch);
}
