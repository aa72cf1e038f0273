import { runSessionAction } from '@/data/repositories/sessionCommands';
import { findActiveSession, selectSessionSummaries } from '@/data/repositories/sessionSummaries';
import { startSession } from '@/services/sessions/startSession';

const SETUP = { plannedMin: 25, presetId: null, taskId: null, goalId: null };

function rejectPrompt() {
  throw new Error('confirmFinish was not expected to be called');
}

export function setDeviceTime({ clock }, time) {
  clock.setTime(`2027-01-14T${time}:00.000Z`);
}

/** Starts a session at `time` (`HH:mm`). Without `confirmFinish`, a prompt fails the test. */
export function startSessionAt(device, time, confirmFinish = rejectPrompt) {
  setDeviceTime(device, time);
  return startSession(device.account, SETUP, { onStarted() {}, confirmFinish });
}

/** Applies `action` to the device's active session at `time` (`HH:mm`). */
export function runActionAt(device, time, action) {
  setDeviceTime(device, time);
  return device.store.write(async (transaction) => {
    const { id } = await findActiveSession(transaction);
    await runSessionAction(transaction, { id, action });
  });
}

/** Lists the device's undeleted sessions, the earliest first. */
export async function listSessions({ store }) {
  return (await store.read((context) => selectSessionSummaries(context, undefined))).reverse();
}
