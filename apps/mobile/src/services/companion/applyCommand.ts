import type { CompanionCommand } from '@longarc/core/companion/command';
import { pickSessionTiming } from '@longarc/core/sessions/timing';
import { finishSessionAsUser } from '@longarc/core/sessions/transitions';
import { deriveHabitLogId } from '@longarc/core/sync/derivedIds';
import { z } from 'zod';

import type { Transaction } from '@/data/db/localStore';
import { findStoredRows } from '@/data/db/storedRows';
import { setHabitValue } from '@/data/repositories/habitLogs';
import { findRow, updateRow } from '@/data/repositories/rows';
import { applySessionAction, insertRunningSession } from '@/data/repositories/sessionCommands';
import { readSetting, writeSetting } from '@/data/repositories/settings';
import { setTaskStatus } from '@/data/repositories/taskStatus';

import type { Account } from '../auth/account';

type CommandOfType<Type> = Extract<CompanionCommand, { type: Type }>;

const APPLIED_ID_COUNT = 500;
const APPLIED_IDS_SETTING = {
  key: 'companion.appliedCommandIds',
  schema: z.array(z.string()).default([]),
};

/**
 * Applies a command from any surface, stamped with the time of its tap. A repeated command, one
 * for a missing row and one of another account change nothing.
 */
export async function applyCompanionCommand(
  { store, userId }: Account,
  command: CompanionCommand,
): Promise<void> {
  if (command.userId !== userId) return;

  await store.write(async (transaction) => {
    const appliedIds = await readSetting(transaction, APPLIED_IDS_SETTING);
    if (appliedIds.includes(command.commandId)) return;

    await executeCommand(transaction, command);
    const nextIds = [...appliedIds, command.commandId].slice(-APPLIED_ID_COUNT);
    await writeSetting(transaction, APPLIED_IDS_SETTING, nextIds, { isSilent: true });
  }, new Date(command.occurredAtMs));
}

function executeCommand(transaction: Transaction, command: CompanionCommand): Promise<void> {
  switch (command.type) {
    case 'startSession':
      return applyStart(transaction, command);
    case 'pauseSession':
      return applyTransition(transaction, command.sessionId, 'pause');
    case 'resumeSession':
      return applyTransition(transaction, command.sessionId, 'resume');
    case 'finishSession':
      return applyFinish(transaction, command);
    case 'setTaskStatus':
      return applyTaskStatus(transaction, command);
    case 'setHabitValue':
      return applyHabitValue(transaction, command);
  }
}

/** The session is running on its surface already, so an overlap is left for the server to resolve. */
async function applyStart(
  transaction: Transaction,
  { commandId: id, source, setup }: CommandOfType<'startSession'>,
): Promise<void> {
  const [storedSession] = await findStoredRows(transaction, 'focusSession', [id]);
  if (storedSession) return;

  const { plannedMin, presetId, taskId, goalId } = setup;
  await insertRunningSession(transaction, { id, source, plannedMin, presetId, taskId, goalId });
}

async function applyTransition(
  transaction: Transaction,
  sessionId: string,
  action: 'pause' | 'resume',
): Promise<void> {
  const session = await findRow(transaction, 'focusSession', sessionId);
  if (session) await applySessionAction(transaction, session, action, transaction.now);
}

async function applyFinish(
  transaction: Transaction,
  { sessionId, energy }: CommandOfType<'finishSession'>,
): Promise<void> {
  const session = await findRow(transaction, 'focusSession', sessionId);
  if (!session) return;

  await updateRow(transaction, 'focusSession', sessionId, {
    ...pickSessionTiming(finishSessionAsUser(session, transaction.now)),
    energy: energy ?? session.energy,
  });
}

async function applyTaskStatus(
  transaction: Transaction,
  { taskId, status, occurredAtMs }: CommandOfType<'setTaskStatus'>,
): Promise<void> {
  const task = await findRow(transaction, 'task', taskId);
  const isCompletedLater = task?.completedAt && Date.parse(task.completedAt) > occurredAtMs;
  if (!isCompletedLater) await setTaskStatus(transaction, { id: taskId, status });
}

async function applyHabitValue(
  transaction: Transaction,
  { habitId, date, value, occurredAtMs }: CommandOfType<'setHabitValue'>,
): Promise<void> {
  const logId = deriveHabitLogId({ habitId, date, source: 'manual' });
  const [log] = await findStoredRows(transaction, 'habitLog', [logId]);
  const isEditedLater = log && Date.parse(log.updatedAt) > occurredAtMs;
  if (!isEditedLater) await setHabitValue(transaction, { habitId, date, value });
}
