import { startTestServer } from '@longarc/server/test/testServer';
import fc from 'fast-check';
import { inject, it, vi } from 'vitest';

import { historyArbitrary } from './historyArbitrary';
import { runHistory } from './runHistory';

// No history signs in with a password, and hashing two would be a tenth of its cost.
vi.mock('@node-rs/argon2', () => ({ hash: async () => 'unused' }));

const api = await startTestServer();
const { seed, historyCount } = inject('simulation');

it(`loses and leaks nothing in ${historyCount} random histories`, async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, (history) => runHistory(api, history)),
    { seed, numRuns: historyCount, unbiased: true },
  );
});
