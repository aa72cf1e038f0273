import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppFonts } from '@/components/theme/useAppFonts';
import { useAuthService, useAuthState } from '@/state/AppContext';

import { useSignedOutLinkCapture } from './pendingLink';
import { useIconShortcuts } from './useIconShortcuts';

export function RootLayout() {
  const areFontsReady = useAppFonts();
  const isRestored = useAccountRestore();
  const { account } = useAuthState();
  useSignedOutLinkCapture();
  useIconShortcuts();
  if (!areFontsReady || !isRestored) return null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

/** Returns whether the stored account, if any, is open. A failure is thrown to the error boundary. */
function useAccountRestore(): boolean {
  const auth = useAuthService();
  const [result, setResult] = useState<{ error?: Error } | null>(null);
  useEffect(() => {
    auth.restoreAccount().then(
      () => setResult({}),
      (cause: unknown) => setResult({ error: new Error('restoreAccount failed', { cause }) }),
    );
  }, [auth]);

  if (result?.error) throw result.error;
  return result !== null;
}
