import { TEST_LOGINS } from '../testLogins';
import { SeedRequestError, signUpSeedUser, type SeedOptions } from './seedClient';
import { seedHistory } from './seedHistory';
import { seedTeams } from './seedTeams';

/** Creates the test logins, unless an earlier run has. */
export async function seedTestLogins(options: SeedOptions): Promise<void> {
  try {
    await signUpSeedUser(options, TEST_LOGINS.empty);
  } catch (error) {
    if (error instanceof SeedRequestError && error.status === 409) return;
    throw error;
  }
  const establishedUser = await signUpSeedUser(options, TEST_LOGINS.established);
  await seedHistory(options, establishedUser);
  await seedTeams(options, {
    owner: establishedUser,
    firstMember: await signUpSeedUser(options, TEST_LOGINS.teammate),
    secondMember: await signUpSeedUser(options, { email: 'theo@example.com', displayName: 'Theo' }),
    inviter: await signUpSeedUser(options, { email: 'ilse@example.com', displayName: 'Ilse' }),
  });
}
