import { pullReplySchema, type PullReply } from '@longarc/core/api/sync';

import type { ApiClient } from '@/data/api/apiClient';
import type { LocalStore, TableName } from '@/data/db/localStore';
import { readSetting } from '@/data/repositories/settings';
import { applyPulledPage } from '@/data/sync/applyPulledPage';
import { CURSOR_SETTING } from '@/data/sync/syncSettings';

const PULL_TIMEOUT_MS = 60_000;

export interface PullOptions {
  store: LocalStore;
  api: ApiClient;
  onPagePulled: (page: PullReply) => void;
}

/**
 * Pulls until the device has every change, and downloads each page while it stores the one before.
 * The store's subscribers run once at the end, even after a failure, and not for every page.
 */
export async function pullPages({ store, api, onPagePulled }: PullOptions): Promise<void> {
  const changedTables = new Set<TableName>();

  async function storePage(page: PullReply): Promise<void> {
    await store.write((transaction) => applyPulledPage({ ...transaction, changedTables }, page));
    onPagePulled(page);
  }

  const cursor = await store.read((context) => readSetting(context, CURSOR_SETTING));
  try {
    let page = await fetchPage(api, cursor);
    while (page.hasMore) {
      const nextPage = fetchPage(api, page.cursor);
      // Marks a failed download as handled until it is awaited below.
      nextPage.catch(() => {});
      await storePage(page);
      page = await nextPage;
    }
    await storePage(page);
  } finally {
    store.notifySubscribers(changedTables);
  }
}

function fetchPage(api: ApiClient, cursor: string | null): Promise<PullReply> {
  return api.send({
    method: 'GET',
    path: cursor ? `/sync/pull?since=${encodeURIComponent(cursor)}` : '/sync/pull',
    replySchema: pullReplySchema,
    timeoutMs: PULL_TIMEOUT_MS,
  });
}
