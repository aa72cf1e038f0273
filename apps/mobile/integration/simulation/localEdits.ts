import { setHabitValue } from '@/data/repositories/habitLogs';
import { createProject, deleteProject, restoreProject } from '@/data/repositories/projects';
import { insertRow, updateRow } from '@/data/repositories/rows';
import { runSessionAction } from '@/data/repositories/sessionCommands';
import { createTask, updateTask } from '@/data/repositories/tasks';

import { listRows } from './simulatedDevice';

/** Lists the rows of `table` in order of creation, which their random ids do not give. */
async function listRowsByAge(transaction, table, rowIds) {
  const rows = await listRows(transaction, table);
  return rows.sort((a, b) => rowIds.indexOf(a.id) - rowIds.indexOf(b.id));
}

export async function chooseRow(context, table, rowIds, index) {
  const rows = await listRowsByAge(context, table, rowIds);
  return rows[index % rows.length];
}

async function chooseProjectId(transaction, { rowIds, optionIndex }) {
  const projects = await listRowsByAge(transaction, 'project', rowIds);
  const projectIds = [...projects.filter(({ deleted }) => !deleted).map(({ id }) => id), null];
  return projectIds[optionIndex % projectIds.length];
}

/** Defines an edit of one row of `table`. It does nothing on a device that has no such row. */
function defineRowEdit(table, applyEdit) {
  return async (transaction, input) => {
    const row = await chooseRow(transaction, table, input.rowIds, input.rowIndex);
    if (row) await applyEdit(transaction, row, input);
  };
}

function defineTaskUpdate(createPatch) {
  return defineRowEdit('task', async (transaction, task, input) =>
    updateTask(transaction, { id: task.id, patch: await createPatch(input, task, transaction) }),
  );
}

function defineDeletedToggle(table) {
  return defineRowEdit(table, (transaction, { id, deleted }) =>
    updateRow(transaction, table, id, { deleted: !deleted }),
  );
}

/** What a user does without a connection, through the app's repositories. */
export const LOCAL_EDITS = {
  createTask: async (transaction, input) =>
    createTask(transaction, {
      title: input.text,
      projectId: await chooseProjectId(transaction, input),
    }),
  renameTask: defineTaskUpdate(({ text }) => ({ title: text })),
  editTaskNotes: defineTaskUpdate(({ text }) => ({ notes: text })),
  planTask: defineTaskUpdate(({ planMonth, optionIndex }) => ({
    plannedDate: `${planMonth}-1${optionIndex}`,
  })),
  toggleTaskStatus: defineTaskUpdate((_input, { status }) => ({
    status: status === 'open' ? 'done' : 'open',
  })),
  moveTask: defineTaskUpdate(async (input, _task, transaction) => ({
    projectId: await chooseProjectId(transaction, input),
  })),
  assignTask: defineTaskUpdate(({ userIds, optionIndex }) => ({
    assigneeId: userIds[optionIndex % userIds.length],
  })),
  toggleTaskDeleted: defineDeletedToggle('task'),

  createProject: (transaction, { text, teamId, optionIndex }) =>
    createProject(transaction, { name: text, teamId: optionIndex % 2 === 0 ? teamId : null }),
  toggleProjectDeleted: defineRowEdit('project', (transaction, { id, deleted }) =>
    deleted
      ? restoreProject(transaction, { projectId: id, taskIds: [] })
      : deleteProject(transaction, id),
  ),

  async writeJournal(transaction, { rowIds, rowIndex, text }) {
    const entry = await chooseRow(transaction, 'journalEntry', rowIds, rowIndex);
    if (entry) await updateRow(transaction, 'journalEntry', entry.id, { text });
    else await insertRow(transaction, 'journalEntry', { date: '2027-01-14', type: 'daily', text });
  },
  logHabit: defineRowEdit('habit', (transaction, { id }, { optionIndex }) =>
    setHabitValue(transaction, { habitId: id, date: '2027-01-14', value: optionIndex }),
  ),

  togglePause: defineRowEdit('focusSession', (transaction, { id, state }) =>
    runSessionAction(transaction, { id, action: state === 'paused' ? 'resume' : 'pause' }),
  ),
  finishSession: defineRowEdit('focusSession', (transaction, { id }) =>
    runSessionAction(transaction, { id, action: 'finish' }),
  ),
  editSessionNote: defineRowEdit('focusSession', (transaction, { id }, { text }) =>
    updateRow(transaction, 'focusSession', id, { note: text }),
  ),
  toggleSessionDeleted: defineDeletedToggle('focusSession'),
};
