import { randomUUID } from 'node:crypto';

import { createSeedBatch } from '@longarc/dev/seed/seedBatch';
import { signUpSeedUser } from '@longarc/dev/seed/seedClient';
import { seedHistory } from '@longarc/dev/seed/seedHistory';

import { getSeedOptions } from './environment';

export function createEmailAddress(name = 'sam') {
  return `${name.toLowerCase()}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Creates an account that has not been through onboarding. */
export function createNewUser(displayName = 'Sam') {
  return signUpSeedUser(getSeedOptions(), { email: createEmailAddress(displayName), displayName });
}

/** Creates an onboarded account with one life area, and the rows that `addRows(batch, lifeAreaId)` adds. */
export async function createUser(addRows?, displayName?) {
  const user = await createNewUser(displayName);
  const batch = createSeedBatch(getSeedOptions());
  const lifeAreaId = batch.addRow('lifeArea', { name: 'Study', color: 'indigo' });
  addRows?.(batch, lifeAreaId);
  await user.pushChanges(batch.changes);
  return user;
}

/** Creates an account with the ten weeks of history of the dev seed. */
export async function createUserWithHistory() {
  const user = await createNewUser();
  await seedHistory(getSeedOptions(), user);
  return user;
}
