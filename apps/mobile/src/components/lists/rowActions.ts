import type { AccessibilityActionEvent } from 'react-native';

import { translate } from '@/i18n/translate';

import type { ReorderActions } from './SortableListGroup';
import type { SwipeAction } from './SwipeableRow';

export function createDeleteAction(onPress: () => void): SwipeAction {
  return {
    label: translate('common.actions.delete'),
    icon: 'trash-outline',
    tone: 'error',
    onPress,
  };
}

/** Returns the props with which a row's main pressable offers its swipe and drag to a screen reader. */
export function getAccessibilityActionProps(
  swipeActions: SwipeAction[],
  reorderActions?: ReorderActions,
) {
  return {
    accessibilityActions: [
      ...swipeActions.map(({ label }) => ({ name: label, label })),
      ...(reorderActions?.accessibilityActions ?? []),
    ],
    onAccessibilityAction(event: AccessibilityActionEvent) {
      const swipeAction = swipeActions.find(({ label }) => label === event.nativeEvent.actionName);
      if (swipeAction) swipeAction.onPress();
      else reorderActions?.onAccessibilityAction(event);
    },
  };
}
