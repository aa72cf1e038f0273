import { companionCommandSchema } from '@longarc/core/companion/command';

import type { CompanionBridge } from '@/platform/companion';

import type { Account } from '../auth/account';
import { isExpectedError } from '../errorMessage';
import { applyCompanionCommand } from './applyCommand';

/** Applies the commands that `bridge` has queued, and returns the ids to acknowledge. */
export async function drainCommands(account: Account, bridge: CompanionBridge): Promise<string[]> {
  const queuedCommands = await bridge.listCommands();
  // A start's id is that of its session. Pushed ahead of its queued finish, the session would end
  // one that is running on another device.
  const releaseFunctions = queuedCommands.map(({ commandId }) => account.sync.holdRow(commandId));
  try {
    const acknowledgedIds: string[] = [];
    for (const command of queuedCommands) {
      if (await consumeCommand(account, command)) acknowledgedIds.push(command.commandId);
    }
    return acknowledgedIds;
  } finally {
    for (const releaseRow of releaseFunctions) releaseRow();
  }
}

/** Returns false for a command that stays queued for another account. */
async function consumeCommand(account: Account, queuedCommand: unknown): Promise<boolean> {
  try {
    const command = companionCommandSchema.parse(queuedCommand);
    await applyCompanionCommand(account, command);
    return command.userId === account.userId;
  } catch (error) {
    // An invalid command must not block the queue. A storage failure leaves it queued for a retry.
    if (!isExpectedError(error)) throw error;
    account.dependencies.reportError(error);
    return true;
  }
}
