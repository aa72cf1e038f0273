import type { HabitDay } from '@longarc/core/habits/habitDay';
import { useState } from 'react';

import { getAccessibilityActionProps } from '@/components/lists/rowActions';
import type { ReorderActions } from '@/components/lists/SortableListGroup';
import type { SwipeAction } from '@/components/lists/SwipeableRow';
import { translate } from '@/i18n/translate';
import { useEditHabitDay } from '@/queries/habitLogs';

import { HabitDaySheet } from './HabitDaySheet';

/** Returns a row's swipe actions, their accessibility equivalents, and the sheet that one opens. */
export function useHabitDayActions(day: HabitDay, reorderActions?: ReorderActions) {
  const { mutate: editDay } = useEditHabitDay(day);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const skipEdit = day.status === 'skipped' ? 'unskip' : 'skip';

  const editAction: SwipeAction = {
    label: translate('habits.day.editShort'),
    icon: 'create-outline',
    tone: 'neutral',
    onPress: () => setIsSheetOpen(true),
  };
  const skipAction: SwipeAction = {
    label: translate(`habits.day.${skipEdit}Short`),
    icon: 'play-skip-forward-outline',
    tone: 'primary',
    onPress: () => editDay({ type: skipEdit }),
  };
  const swipeActions = day.isScheduled ? [editAction, skipAction] : [editAction];

  return {
    swipeActions,
    accessibilityProps: getAccessibilityActionProps(swipeActions, reorderActions),
    sheet: isSheetOpen && <HabitDaySheet day={day} onClose={() => setIsSheetOpen(false)} />,
  };
}
