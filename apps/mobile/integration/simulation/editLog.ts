import { isDeepStrictEqual } from 'node:util';

import { isTimingField } from '@longarc/core/sessions/timing';

import { listRows } from './simulatedDevice';

const EDITED_TABLES = ['project', 'task', 'journalEntry', 'habitLog', 'focusSession'];
const PERSONAL_TASK_FIELDS = ['plannedDate', 'order', 'goalId', 'lifeAreaId'];
/** The server writes these as well, so only their convergence is checked. */
const SERVER_FIELDS = ['updatedAt', 'ownerId', 'projectId', 'assigneeId', 'assignedById'];

/**
 * Runs `applyEdit` and returns an entry for each field that it wrote. The entries come from comparing
 * rows, so that they do not depend on the outbox.
 */
export async function recordEdits(transaction, device, applyEdit) {
  const previousRows = await readEditedTables(transaction);
  await applyEdit();
  const clockLeadMs = Math.max(0, device.clock.offsetMs);

  return [...(await readEditedTables(transaction)).values()].flatMap(({ table, row }) => {
    const previousRow = previousRows.get(row.id)?.row;
    if (isDeepStrictEqual(row, previousRow)) return [];
    const timeMs = Date.parse(row.updatedAt) - clockLeadMs;
    // Logging a habit again writes the whole row.
    return Object.keys(row)
      .filter(
        (field) => table === 'habitLog' || !isDeepStrictEqual(row[field], previousRow?.[field]),
      )
      .map((field) => ({ device, table, id: row.id, field, value: row[field], timeMs }));
  });
}

async function readEditedTables(context) {
  const rowsById = new Map();
  for (const table of EDITED_TABLES) {
    for (const row of await listRows(context, table)) rowsById.set(row.id, { table, row });
  }
  return rowsById;
}

/** Leaving a team erases the member's plans for its tasks, so such edits may be gone by design. */
export function markPlansAsErasable(edits, userId) {
  for (const edit of edits) {
    if (edit.device.userId === userId && PERSONAL_TASK_FIELDS.includes(edit.field)) {
      edit.isErasable = true;
    }
  }
}

/** Lists the edits that are not present, superseded by a later edit of their field, or listed as rejected. */
export function listLostEdits(edits, snapshots) {
  return edits
    .filter(({ field }) => !SERVER_FIELDS.includes(field) && !isTimingField(field))
    .filter((edit) => !edit.isErasable && !isPresentOrSuperseded(edit, edits, snapshots))
    .filter((edit) => !isListedAsRejected(edit, snapshots))
    .map(({ table, field, value }) => ({ table, field, value }));
}

function isPresentOrSuperseded(edit, edits, snapshots) {
  const sharesField = ({ device }) =>
    device.userId === edit.device.userId || !PERSONAL_TASK_FIELDS.includes(edit.field);
  const finalRow = snapshots
    .filter(sharesField)
    .map(({ rows }) => rows[edit.id])
    .find(Boolean);
  // A user's plan for a task goes with their access to it.
  if (!finalRow) return PERSONAL_TASK_FIELDS.includes(edit.field);

  // The edits of one device are ordered by when they happened, whatever their timestamps say.
  const isSameOrLater = (other) =>
    other.device === edit.device
      ? edits.indexOf(other) >= edits.indexOf(edit)
      : other.timeMs >= edit.timeMs;

  return edits
    .filter((other) => other.id === edit.id && other.field === edit.field && sharesField(other))
    .some(
      (other) => isSameOrLater(other) && isDeepStrictEqual(other.value, finalRow?.[edit.field]),
    );
}

function isListedAsRejected({ device, id, field, value }, snapshots) {
  const { rejectedChanges } = snapshots.find((snapshot) => snapshot.device === device);
  return rejectedChanges.some(({ row }) => row.id === id && isDeepStrictEqual(row[field], value));
}
