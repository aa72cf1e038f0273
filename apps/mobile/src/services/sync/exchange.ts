import { pullReplySchema, type PullReply } from '@longarc/core/api/sync';

import { isApiError } from '@/data/api/errors';
import { readSetting } from '@/data/repositories/settings';
import { applyPulledPage } from '@/data/sync/applyPulledPage';
import { readOutboxBatch } from '@/data/sync/outbox';
import { prepareFullResync } from '@/data/sync/prepareFullResync';
import { CURSOR_SETTING } from '@/data/sync/syncSettings';

import { pushBatch, type PushOptions } from './pushBatch';

const PULL_TIMEOUT_MS = 60_000;

export interface ExchangeOptions extends PushOptions {
  /** Rows whose edits are not pushed yet. */
  heldRowIds: ReadonlySet<string>;
  onPagePulled: (page: PullReply) => void;
}

/** Pushes the outbox, then pulls until the device has every change. */
export async function exchangeChanges(options: ExchangeOptions): Promise<void> {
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

async function pushOutbox(options: ExchangeOptions): Promise<void> {
  const { store, heldRowIds } = options;
  for (;;) {
    const batch = await store.read((context) => readOutboxBatch(context, [...heldRowIds]));
    if (batch.length === 0) return;
    await pushBatch(options, batch);
  }
}

async function pullPages({ store, api, onPagePulled }: ExchangeOptions): Promise<void> {
  for (;;) {
    const cursor = await store.read((context) => readSetting(context, CURSOR_SETTING));
    const page = await api.send({
      method: 'GET',
      path: cursor ? `/sync/pull?since=${encodeURIComponent(cursor)}` : '/sync/pull',
      replySchema: pullReplySchema,
      timeoutMs: PULL_TIMEOUT_MS,
    });
    await store.write((transaction) => applyPulledPage(transaction, page));
    onPagePulled(page);
    if (!page.hasMore) return;
  }
}
