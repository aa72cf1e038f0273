import { startTestServer } from '@longarc/server/test/testServer';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { historyArbitrary } from './historyArbitrary';
import { runHistory } from './runHistory';

vi.mock('@longarc/server/features/sync/merge', async (importOriginal) => {
  const merge = await importOriginal();
  return {
    ...merge,
    mergeEdit: (stored, { row }) => merge.mergeEdit(stored, { row, changedFields: null }),
  };
});

const api = await startTestServer();

it('finds a lost edit when the server merges whole rows instead of fields', async () => {
  const { errorInstance } = await fc.check(
    fc.asyncProperty(historyArbitrary, (history) => runHistory(api, history)),
    { seed: 1, unbiased: true, endOnFailure: true },
  );

  expect(errorInstance.message).toMatch(/^lost edits/);
});
