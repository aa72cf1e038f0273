import { pullReplySchema, pushReplySchema, type PullReply } from '@longarc/core/api/sync';

import type { ApiClient } from '@/data/api/apiClient';
import { isApiError } from '@/data/api/errors';
import type { LocalStore } from '@/data/db/localStore';
import { readSetting } from '@/data/repositories/settings';
import { applyPulledPage } from '@/data/sync/applyPulledPage';
import { acknowledgeBatch, readOutboxBatch } from '@/data/sync/outbox';
import { prepareFullResync } from '@/data/sync/prepareFullResync';
import { CURSOR_SETTING } from '@/data/sync/syncSettings';
import type { Clock } from '@/platform/clock';

const SYNC_TIMEOUT_MS = 60_000;

export interface ExchangeOptions {
  store: LocalStore;
  api: ApiClient;
  clock: Clock;
  /** Rows whose edits are not pushed yet. */
  heldRowIds: ReadonlySet<string>;
  onPagePulled: (page: PullReply) => void;
}

/** Pushes the outbox, then pulls until the device has every change. */
export async function exchangeChanges(options: ExchangeOptions): Promise<void> {
  await pushOutbox(options);
  try {
    await pullPages(options);
  } catch (error) {
    if (!isApiError(error, 'invalid_cursor')) throw error;
    await options.store.write(prepareFullResync);
    await pushOutbox(options);
    await pullPages(options);
  }
}

async function pushOutbox({ store, api, clock, heldRowIds }: ExchangeOptions): Promise<void> {
  for (;;) {
    const batch = await store.read((context) => readOutboxBatch(context, [...heldRowIds]));
    if (batch.length === 0) return;

    const changes = batch.map(({ table, row, changedFields }) => ({ table, row, changedFields }));
    const { rejected } = await api.send({
      method: 'POST',
      path: '/sync/push',
      body: { changes, sentAt: clock.now().toISOString() },
      replySchema: pushReplySchema,
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    await store.write((transaction) => acknowledgeBatch(transaction, batch, rejected));
  }
}

async function pullPages({ store, api, onPagePulled }: ExchangeOptions): Promise<void> {
  for (;;) {
    const cursor = await store.read((context) => readSetting(context, CURSOR_SETTING));
    const page = await api.send({
      method: 'GET',
      path: cursor ? `/sync/pull?since=${encodeURIComponent(cursor)}` : '/sync/pull',
      replySchema: pullReplySchema,
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    await store.write((transaction) => applyPulledPage(transaction, page));
    onPagePulled(page);
    if (!page.hasMore) return;
  }
}
