import { showUndoToast } from '@/components/overlays/toasts';
import { reopenTask, setTaskStatus } from '@/data/repositories/taskStatus';
import { formatInlineDate } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation } from './localStore';

/**
 * Completes, skips or reopens a task. A toast with Undo names the next occurrence of a repeating
 * task. `alwaysOffersUndo` is for a list from which a completed task disappears.
 */
export function useSetTaskStatus({ alwaysOffersUndo = false } = {}) {
  const { today } = useToday();
  const undoChange = useLocalMutation(reopenTask);
  return useLocalMutation(setTaskStatus, {
    onSuccess(nextOccurrence, { id, status }) {
      if (status === 'open') return;
      const nextDate = nextOccurrence?.plannedDate ?? nextOccurrence?.dueDate;
      if (!nextDate && status === 'done' && !alwaysOffersUndo) return;

      const message = nextDate
        ? translate(`tasks.toasts.${status}WithNext`, { date: formatInlineDate(nextDate, today) })
        : translate(`tasks.toasts.${status}`);
      showUndoToast(message, () => undoChange.mutate(id));
    },
  });
}
