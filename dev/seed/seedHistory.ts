import { addGoalsAndTasks } from './goalsAndTasks';
import { addHabits } from './habits';
import { addJournalEntries } from './journal';
import { createSeedBatch } from './seedBatch';
import type { SeedOptions, SeedUser } from './seedClient';
import { addSessions } from './sessions';

/** Gives `user` ten weeks of history that end at `options.now`. */
export async function seedHistory(options: SeedOptions, user: SeedUser): Promise<void> {
  const batch = createSeedBatch(options);
  const goalIds = addGoalsAndTasks(batch);
  addSessions(batch, goalIds, await user.pullRows('preset'));
  addJournalEntries(batch);
  addHabits(batch, user.profile.id);
  await user.pushChanges(batch.changes);
}
