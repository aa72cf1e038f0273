import { seedTeams } from '@longarc/dev/seed/seedTeams';
import { enableAdvancedMode } from '@longarc/dev/seed/teamClient';

import { createNewUser, createUser } from './accounts';
import { getSeedOptions } from './environment';
import { openTab } from './fixtures';

export async function createAdvancedUser() {
  const user = await createUser();
  await enableAdvancedMode(user);
  return user;
}

/** Gives `owner` the teams of the dev seed, and returns everyone in them. */
export async function addSeedTeams(owner) {
  const users = {
    owner,
    firstMember: await createNewUser('Noor'),
    secondMember: await createNewUser('Theo'),
    inviter: await createNewUser('Ilse'),
  };
  await seedTeams(getSeedOptions(), users);
  return users;
}

export async function openProjects(page, scope?) {
  await openTab(page, 'Tasks');
  await openTab(page, 'Projects');
  if (scope) await openTab(page, scope);
}

/** Presses the list row or button whose name starts with `title`. */
export function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
