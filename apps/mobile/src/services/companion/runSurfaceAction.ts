import { companionCommandSchema } from '@longarc/core/companion/command';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import { getCommandTime } from '@longarc/core/sessions/transitions';

import { getProfile } from '@/data/repositories/profile';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import type { SurfaceAction } from '@/platform/companion';

import { attemptSync } from '../attemptSync';
import type { Account } from '../auth/account';
import type { AuthService } from '../auth/authService';
import { startSession } from '../sessions/startSession';
import { applyCompanionCommand } from './applyCommand';
import { publishSnapshot } from './publishSnapshot';

/** Handles a tap with or without the app open. A headless process may end once this resolves. */
export async function runSurfaceAction(auth: AuthService, action: SurfaceAction): Promise<void> {
  const account = await auth.restoreAccount();
  if (!account) return;

  if (action.userId === account.userId) await applyAction(account, action);
  await publishSnapshot(account);
  await attemptSync(account);
}

async function applyAction(account: Account, action: SurfaceAction): Promise<void> {
  if (action.type === 'startSession') {
    // A widget cannot prompt, so an active session keeps going, and the widget then shows it.
    const confirmFinish = () => Promise.resolve(false);
    return startSession(account, action.setup, { source: action.source, confirmFinish });
  }
  // A check-in on a widget that was drawn before midnight only needs the new snapshot.
  if (action.type === 'setHabitValue' && action.date !== (await getToday(account))) return;

  const { clock, createId } = account.dependencies;
  const activeSession = await account.store.read(findActiveSession);
  const isTransition = activeSession && 'sessionId' in action;
  const occurredAt = isTransition ? getCommandTime(activeSession, clock.now()) : clock.now();
  const command = { ...action, commandId: createId(), occurredAtMs: occurredAt.getTime() };
  await applyCompanionCommand(account, companionCommandSchema.parse(command));
}

async function getToday({ store, dependencies }: Account): Promise<string> {
  const { timezone } = await store.read(getProfile);
  return getZonedDate(dependencies.clock.now(), timezone);
}
