import { companionCommandSchema, type CompanionCommand } from '@longarc/core/companion/command';

import { findStoredRows } from '@/data/db/storedRows';
import type { CompanionBridge } from '@/platform/companion';

import type { Account } from '../auth/account';
import { isExpectedError } from '../errorMessage';
import { applyCompanionCommand } from './applyCommand';

/** Applies the commands that `bridge` has queued, and returns the ids to acknowledge. */
export async function drainCommands(account: Account, bridge: CompanionBridge): Promise<string[]> {
  const acknowledgedIds: string[] = [];
  const releaseFunctions: (() => void)[] = [];

  async function consumeCommand(command: CompanionCommand): Promise<void> {
    if (command.userId !== account.userId || (await isAwaitingPull(account, command))) return;
    // Pushed ahead of its queued finish, a new session would end one on another device.
    if (command.type === 'startSession' && !(await isSessionStored(account, command.commandId))) {
      releaseFunctions.push(account.sync.holdRow(command.commandId));
    }
    await applyCompanionCommand(account, command);
    acknowledgedIds.push(command.commandId);
  }

  for (const queuedCommand of await bridge.listCommands()) {
    try {
      await consumeCommand(companionCommandSchema.parse(queuedCommand));
    } catch (error) {
      // After a storage failure the commands stay queued and the rows held until the next drain.
      if (!isExpectedError(error)) throw error;
      account.dependencies.reportError(error);
      acknowledgedIds.push(queuedCommand.commandId);
    }
  }
  for (const releaseRow of releaseFunctions) releaseRow();
  return acknowledgedIds;
}

/** The watch can control a session that it read from the server before the phone has pulled it. */
async function isAwaitingPull(account: Account, command: CompanionCommand): Promise<boolean> {
  if (!('sessionId' in command)) return false;
  const { lastSyncedAt } = account.sync.status.getState();
  if (lastSyncedAt && lastSyncedAt.getTime() >= command.occurredAtMs) return false;
  return !(await isSessionStored(account, command.sessionId));
}

async function isSessionStored({ store }: Account, id: string): Promise<boolean> {
  const sessions = await store.read((context) => findStoredRows(context, 'focusSession', [id]));
  return sessions.length > 0;
}
