import type { ReactNode } from 'react';

import { useSetupStage } from '@/queries/onboarding';

import { FirstSyncScreen } from './FirstSyncScreen';
import { OnboardingScreen } from './OnboardingScreen';

/** Renders its children once the first pull is complete and the account has a life area. */
export function SetupGate({ children }: { children: ReactNode }) {
  const { data: stage, error } = useSetupStage();
  if (error) throw error;
  if (stage === undefined) return null;
  if (stage === 'firstSync') return <FirstSyncScreen />;
  return stage === 'onboarding' ? <OnboardingScreen /> : children;
}
