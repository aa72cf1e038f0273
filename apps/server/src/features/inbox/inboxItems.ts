import { randomUUID } from 'node:crypto';

import type { InboxItem } from '@longarc/core/rows/inboxItem';

import type { SyncTransaction } from '../sync/syncTransaction';

export async function addInboxItems(
  { db, now, logChange }: SyncTransaction,
  kind: InboxItem['kind'],
  targets: Pick<InboxItem, 'userId' | 'refId'>[],
): Promise<void> {
  if (targets.length === 0) return;
  const items = targets.map((target) => ({
    ...target,
    id: randomUUID(),
    kind,
    read: false,
    createdAt: now,
    updatedAt: now,
  }));
  for (const item of items) logChange([item.userId], 'inboxItem', item.id);
  await db.inboxItem.createMany({ data: items });
}

/**
 * Deletes the items about the invitations or tasks in `refIds`. The delete is soft, so that a
 * device which marked one as read while offline has no change rejected.
 */
export async function deleteInboxItems(
  { db, now, logChange }: SyncTransaction,
  refIds: string[],
): Promise<void> {
  if (refIds.length === 0) return;
  const items = await db.$queryRaw<Pick<InboxItem, 'id' | 'userId'>[]>`
    SELECT id, "userId" FROM "InboxItem" WHERE "refId" = ANY(${refIds}::uuid[]) AND NOT deleted`;
  for (const item of items) logChange([item.userId], 'inboxItem', item.id);
  await db.$executeRaw`
    UPDATE "InboxItem" SET deleted = true, "updatedAt" = ${now}
    WHERE id = ANY(${items.map(({ id }) => id)}::uuid[])`;
}
