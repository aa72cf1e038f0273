import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { useAuthState } from '@/state/AppContext';

import { SessionPrompts } from '../focus/prompts/SessionPrompts';
import { SetupGate } from '../onboarding/SetupGate';
import { AccountProviders } from './AccountProviders';
import { usePendingLinkNavigation } from './pendingLink';
import { useSplashDismissal } from './useSplashDismissal';

/** Slides up as an ordinary stack screen, so that sheets and toasts stay above it. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureDirection: 'vertical',
  // Only a drag on the header dismisses. Otherwise iOS starts to dismiss whenever the content scrolls.
  gestureResponseDistance: { bottom: 130 },
};

export function SignedInLayout() {
  const { account } = useAuthState();
  if (!account) return null;
  return (
    <AccountProviders key={account.userId} account={account}>
      <SetupGate>
        <MainStack />
        <SessionPrompts />
      </SetupGate>
    </AccountProviders>
  );
}

function MainStack() {
  useSplashDismissal();
  usePendingLinkNavigation();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('(modal)/') && MODAL_OPTIONS),
      })}
    />
  );
}
