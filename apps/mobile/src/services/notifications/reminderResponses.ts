import { parseReminderId, type ReminderSubject } from '@longarc/core/reminders/reminderIds';
import { createStore } from 'zustand/vanilla';

import type { NotificationResponse } from '@/platform/pushService';

import { attemptSync } from '../attemptSync';
import type { Account } from '../auth/account';
import type { AuthService } from '../auth/authService';
import { applyCompanionCommand } from '../companion/applyCommand';

export interface OpenedReminder {
  subject: ReminderSubject;
  deliveredAt: Date;
}

/** Holds a tapped reminder until the navigator has opened its screen. */
export const openedReminderStore = createStore<{ openedReminder: OpenedReminder | null }>(() => ({
  openedReminder: null,
}));

export async function handleReminderResponse(
  account: Account,
  { id, action, deliveredAt }: NotificationResponse,
): Promise<void> {
  const subject = parseReminderId(id);
  if (!subject) return;

  if (action === 'done' && subject.kind === 'habit') {
    await applyCompanionCommand(account, {
      commandId: account.dependencies.createId(),
      userId: account.userId,
      occurredAtMs: account.dependencies.clock.now().getTime(),
      source: 'widget',
      type: 'setHabitValue',
      habitId: subject.habitId,
      date: subject.date,
      value: 1,
    });
  } else {
    openedReminderStore.setState({ openedReminder: { subject, deliveredAt } });
  }
}

/** Handles an action button that was pressed with the app closed, and syncs before the process ends. */
export async function handleBackgroundResponse(
  auth: AuthService,
  response: NotificationResponse,
): Promise<void> {
  const account = await auth.restoreAccount();
  if (!account) return;
  await handleReminderResponse(account, response);
  await attemptSync(account);
}
