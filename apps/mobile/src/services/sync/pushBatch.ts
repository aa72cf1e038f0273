import { pushReplySchema, type PushChange, type PushReply } from '@longarc/core/api/sync';

import type { ApiClient } from '@/data/api/apiClient';
import { isRequestError } from '@/data/api/errors';
import type { LocalStore } from '@/data/db/localStore';
import { readSetting } from '@/data/repositories/settings';
import { acknowledgeBatch, type OutboxEntry } from '@/data/sync/outbox';
import { CURSOR_SETTING } from '@/data/sync/syncSettings';
import { translate } from '@/i18n/translate';
import type { Clock } from '@/platform/clock';

const PUSH_TIMEOUT_MS = 60_000;

export interface PushOptions {
  store: LocalStore;
  api: ApiClient;
  clock: Clock;
}

/** Pushes `batch` and takes it out of the outbox. A batch that is refused as a whole is halved. */
export async function pushBatch(options: PushOptions, batch: OutboxEntry[]): Promise<void> {
  try {
    const { rejected } = await sendChanges(options, batch.map(toPushChange));
    await options.store.write((transaction) => acknowledgeBatch(transaction, batch, rejected));
  } catch (error) {
    const message = describeRefusal(error);
    if (!message) throw error;
    if (batch.length === 1) return rejectBatch(options, batch, message);

    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(options, batch.slice(0, middleIndex));
    await pushBatch(options, batch.slice(middleIndex));
  }
}

/** Returns the reason to show when the server or a proxy refused a request for its body, else null. */
function describeRefusal(error: unknown): string | null {
  if (!isRequestError(error)) return null;
  if (error.status === 413) return translate('sync.changeTooLarge');
  return error.status === 400 ? translate('sync.changeUnreadable') : null;
}

/**
 * Moves `batch` to the "Couldn't sync" list. It first pushes the bare ids, which the server rejects,
 * so that the next pull carries its own rows. If that fails too, the edits are not at fault and stay.
 */
async function rejectBatch(options: PushOptions, batch: OutboxEntry[], message: string) {
  const { rejected } = await sendChanges(
    options,
    batch.map(({ table, targetId }) => ({ table, row: { id: targetId } })),
  );
  const rejections = rejected.map((rejection) => ({ ...rejection, message }));
  await options.store.write((transaction) => acknowledgeBatch(transaction, batch, rejections));
}

async function sendChanges(
  { store, api, clock }: PushOptions,
  changes: PushChange[],
): Promise<PushReply> {
  const cursor = await store.read((context) => readSetting(context, CURSOR_SETTING));
  return api.send({
    method: 'POST',
    path: '/sync/push',
    body: { changes, cursor, sentAt: clock.now().toISOString() },
    replySchema: pushReplySchema,
    timeoutMs: PUSH_TIMEOUT_MS,
  });
}

function toPushChange(entry: OutboxEntry): PushChange {
  const { table, row, changedFields, previousUpdatedAt, isResent } = entry;
  return isResent ? { table, row, isResent } : { table, row, changedFields, previousUpdatedAt };
}
