import { Stack } from 'expo-router';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';

import { useSplashDismissal } from './useSplashDismissal';

export function SignedOutLayout() {
  useSplashDismissal();
  return (
    <OverlayProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayProvider>
  );
}
