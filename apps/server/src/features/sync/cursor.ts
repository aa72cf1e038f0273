import type { Db } from '../../database/client';
import { HttpError } from '../../httpError';

const CURSOR_PATTERN = /^(?<epoch>[0-9a-f-]{36})\.(?<sequence>\d{1,15})$/;

/** Returns the id that the restore procedure replaces, which invalidates every cursor. */
export async function getEpoch(db: Db): Promise<string> {
  const [{ id }] = await db.$queryRaw<[{ id: string }]>`SELECT id FROM "SyncEpoch"`;
  return id;
}

export function formatCursor(epoch: string, sequence: number): string {
  return `${epoch}.${sequence}`;
}

/** Returns the sequence number in `cursor`, or 0 when there is no cursor. */
export function parseCursor(cursor: string | undefined, currentEpoch: string): number {
  if (!cursor) return 0;

  const parts = CURSOR_PATTERN.exec(cursor)?.groups;
  if (!parts) throw new HttpError(400, 'invalid_input', 'The sync position is not valid.');
  if (parts.epoch !== currentEpoch) {
    throw new HttpError(
      409,
      'invalid_cursor',
      'The server was restored, so everything syncs again.',
    );
  }
  return Number(parts.sequence);
}
