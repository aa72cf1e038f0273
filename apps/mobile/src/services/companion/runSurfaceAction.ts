import { companionCommandSchema } from '@longarc/core/companion/command';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import { getCommandTime } from '@longarc/core/sessions/transitions';
import { Mutex } from 'async-mutex';

import { getProfile } from '@/data/repositories/profile';
import { discardSecondSession } from '@/data/repositories/secondSession';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import type { SurfaceAction } from '@/platform/companion';

import { attemptSync } from '../attemptSync';
import type { Account } from '../auth/account';
import type { AuthService } from '../auth/authService';
import { applyCompanionCommand } from './applyCommand';
import { publishSnapshot } from './publishSnapshot';

/** Keeps a double tap on Start from starting two sessions. */
const tapMutex = new Mutex();

/** Handles a tap with or without the app open. A headless process may end once this resolves. */
export async function runSurfaceAction(auth: AuthService, action: SurfaceAction): Promise<void> {
  const account = await auth.restoreAccount();
  if (!account) return;

  const commandId = account.dependencies.createId();
  if (action.type === 'startSession') await attemptStart(account, action, commandId);
  else await tapMutex.runExclusive(() => applyAction(account, action, commandId));
  await publishSnapshot(account);
  await attemptSync(account);
}

/**
 * Starts the session at once, but pulls before it pushes that row, because the push would finish
 * another device's session. A widget cannot prompt, so that session wins and the widget shows it.
 */
async function attemptStart(
  account: Account,
  action: SurfaceAction,
  sessionId: string,
): Promise<void> {
  const releaseRow = account.sync.holdRow(sessionId);
  try {
    await tapMutex.runExclusive(() => applyAction(account, action, sessionId));
    await attemptSync(account);
    await account.store.write((transaction) => discardSecondSession(transaction, sessionId));
  } finally {
    releaseRow();
  }
}

async function applyAction(
  account: Account,
  action: SurfaceAction,
  commandId: string,
): Promise<void> {
  const { clock } = account.dependencies;
  const activeSession = await account.store.read(findActiveSession);
  // A start during a session comes from an outdated surface, which only needs the new snapshot.
  if (activeSession && action.type === 'startSession') return;
  // So does a check-in on a widget that was drawn before midnight.
  if (action.type === 'setHabitValue' && action.date !== (await getToday(account))) return;

  const isTransition = activeSession && 'sessionId' in action;
  const occurredAt = isTransition ? getCommandTime(activeSession, clock.now()) : clock.now();
  const command = { ...action, commandId, occurredAtMs: occurredAt.getTime() };
  await applyCompanionCommand(account, companionCommandSchema.parse(command));
}

async function getToday({ store, dependencies }: Account): Promise<string> {
  const { timezone } = await store.read(getProfile);
  return getZonedDate(dependencies.clock.now(), timezone);
}
