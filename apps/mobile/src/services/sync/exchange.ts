import { isApiError } from '@/data/api/errors';
import { readOutboxBatch } from '@/data/sync/outbox';
import { prepareFullResync } from '@/data/sync/prepareFullResync';

import { pullPages, type PullOptions } from './pullPages';
import { pushBatch, type PushOptions } from './pushBatch';

interface OutboxOptions extends PushOptions {
  /** Rows whose edits are not pushed yet. */
  heldRowIds: ReadonlySet<string>;
}

/** Pushes the outbox, then pulls until the device has every change. */
export async function exchangeChanges(options: OutboxOptions & PullOptions): Promise<void> {
  try {
    await pushOutbox(options);
    await pullPages(options);
  } catch (error) {
    if (!isApiError(error, 'invalid_cursor')) throw error;
    await options.store.write(prepareFullResync);
    await pushOutbox(options);
    await pullPages(options);
  }
}

export async function pushOutbox(options: OutboxOptions): Promise<void> {
  const { store, heldRowIds } = options;
  for (;;) {
    const batch = await store.read((context) => readOutboxBatch(context, [...heldRowIds]));
    if (batch.length === 0) return;
    await pushBatch(options, batch);
  }
}
