import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** The iOS `inactive` state counts as foreground, because the app is still visible in it. */
export const deviceAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
