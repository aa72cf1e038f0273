import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from '../overlays/dialogs';
import { navigateBack } from './navigateBack';

/**
 * Asks before the screen is left in any way while `hasUnsavedChanges`. Returns a function that
 * leaves without asking, to call after a save or a delete.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaving.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return function closeEditor() {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigateBack();
  };
}
