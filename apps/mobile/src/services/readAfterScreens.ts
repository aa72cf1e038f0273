import type { ReadContext } from '@/data/db/localStore';

import type { Account } from './auth/account';

/**
 * Queues `query` behind the reads with which the screens react to the same commit. The store runs
 * one read at a time, so a service that came first would delay the result of every tap.
 */
export async function readAfterScreens<Result>(
  { store, dependencies }: Account,
  query: (context: ReadContext) => Promise<Result>,
): Promise<Result> {
  // In the background no screen waits, and Android can suspend timers.
  if (dependencies.appLifecycle.isForeground())
    await new Promise((resolve) => setTimeout(resolve, 0));
  return store.read(query);
}
