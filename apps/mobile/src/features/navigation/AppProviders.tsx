import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { NativeControlsContext } from '@/components/NativeControlsContext';
import { AppContext, type AppRuntime } from '@/state/AppContext';

import { AppearanceProvider } from './AppearanceProvider';

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  return (
    <AppContext value={runtime}>
      <NativeControlsContext value={runtime.dependencies.nativeControls}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppearanceProvider appearance="system">{children}</AppearanceProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </NativeControlsContext>
    </AppContext>
  );
}
