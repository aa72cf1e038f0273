import { buildLifeArea } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { createLifeArea, listLifeAreas, setLifeAreaArchived, updateLifeArea } from '../lifeAreas';
import { getSetupStage, saveOnboarding } from '../onboarding';
import { reorderRows } from '../rowOrder';

const health = buildLifeArea({ name: 'Health', order: 0 });
const archivedWork = buildLifeArea({ name: 'Work', order: 1, archived: true });

/** Runs `write`, and returns the life areas that it leaves. */
async function applyEdit(write, ...parameters) {
  const { store, runWrite } = await createSignedInApp({
    rows: { lifeArea: [health, archivedWork] },
  });
  await runWrite(write, ...parameters);
  return store.read(listLifeAreas);
}

it('adds a life area last, with its name trimmed', async () => {
  const lifeAreas = await applyEdit(createLifeArea, { name: ' Art ', color: 'rose' });

  expect(lifeAreas.map(({ name }) => name)).toEqual(['Health', 'Work', 'Art']);
});

it('refuses a name that differs only in case and spaces', async () => {
  await expect(applyEdit(createLifeArea, { name: 'health ', color: 'rose' })).rejects.toThrow(
    'You already have a life area called “Health”.',
  );
});

it('refuses to rename to the name of an archived life area', async () => {
  await expect(applyEdit(updateLifeArea, { id: health.id, name: 'WORK' })).rejects.toThrow(
    '“Work” is archived.',
  );
});

it('accepts another spelling of a life area’s own name', async () => {
  const [lifeArea] = await applyEdit(updateLifeArea, { id: health.id, name: 'HEALTH' });

  expect(lifeArea.name).toBe('HEALTH');
});

it('refuses to archive the last unarchived life area', async () => {
  await expect(applyEdit(setLifeAreaArchived, { id: health.id, archived: true })).rejects.toThrow(
    'Your last life area can’t be archived.',
  );
});

it('restores an archived life area', async () => {
  const lifeAreas = await applyEdit(setLifeAreaArchived, { id: archivedWork.id, archived: false });

  expect(lifeAreas.map(({ archived }) => archived)).toEqual([false, false]);
});

it('reorders life areas', async () => {
  const lifeAreas = await applyEdit(reorderRows, 'lifeArea', [archivedWork.id, health.id]);

  expect(lifeAreas.map(({ name }) => name)).toEqual(['Work', 'Health']);
});

it('stays in onboarding when its goal cannot be saved', async () => {
  const { store } = await createSignedInApp();
  const goal = { title: 'Run', lifeAreaId: health.id, targetMinutes: 0, dueDate: null };

  const result = store.write((transaction) =>
    saveOnboarding(transaction, { mode: 'advanced', lifeAreas: [health], goal }),
  );

  await expect(result).rejects.toThrow('Choose a target');
  expect(await store.read(getSetupStage)).toBe('onboarding');
});
