import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../theme/tokens';

/** The height of the bars that float over the bottom of the current screen, safe area included. */
export const FloatingBarHeightContext = createContext(0);

/** Returns the bottom padding with which content scrolls clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  return Math.max(use(FloatingBarHeightContext), useSafeAreaInsets().bottom) + SPACE.lg;
}
