import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { useSetupStage } from '@/queries/onboarding';
import { useAuthState } from '@/state/AppContext';

import { FirstSyncScreen } from '../onboarding/FirstSyncScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { AccountProviders } from './AccountProviders';
import { useSplashDismissal } from './useSplashDismissal';

/** Slides up as an ordinary stack screen, so that sheets and toasts stay above it. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureDirection: 'vertical',
};

export function SignedInLayout() {
  const { account } = useAuthState();
  if (!account) return null;
  return (
    <AccountProviders key={account.userId} account={account}>
      <SetupGate />
    </AccountProviders>
  );
}

function SetupGate() {
  const { data: stage, error } = useSetupStage();
  if (error) throw error;
  if (stage === undefined) return null;
  if (stage === 'firstSync') return <FirstSyncScreen />;
  return stage === 'onboarding' ? <OnboardingScreen /> : <MainStack />;
}

function MainStack() {
  useSplashDismissal();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('(modal)/') && MODAL_OPTIONS),
      })}
    />
  );
}
