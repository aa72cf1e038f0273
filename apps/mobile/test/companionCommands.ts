import { randomUUID } from 'node:crypto';

import { TEST_USER_ID } from '@longarc/core/test/builders';

/** Builds a watch command that was tapped at `time` (`HH:mm`) on the test day. */
export function buildCommand(time, values) {
  return {
    commandId: randomUUID(),
    userId: TEST_USER_ID,
    occurredAtMs: Date.parse(`2027-01-14T${time}:00Z`),
    source: 'watch',
    ...values,
  };
}

export function buildStartAction(setup = {}) {
  const links = { presetId: null, taskId: null, goalId: null, resolvedGoalId: null };
  return { type: 'startSession', setup: { name: 'Reading', plannedMin: 25, ...links, ...setup } };
}

/** Resolves with the state of the Zustand `store` once it satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
