import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** The height of the sheet's handle plus that of the message under a field. */
const EXTRA_OFFSET = 56;

/**
 * Returns a ref for the scroll view of a sheet. A sheet that does not fit above the keyboard rises
 * to `topInset` and shrinks, and iOS then leaves a focused input near its end out of view.
 */
export function useScrollToFocusedInput(topInset: number, isEnabled: boolean) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input) return;
      scrollRef.current
        ?.getScrollResponder()
        ?.scrollResponderScrollNativeHandleToKeyboard(input, topInset + EXTRA_OFFSET, true);
    });
    return () => subscription.remove();
  }, [topInset, isEnabled]);

  return scrollRef;
}
