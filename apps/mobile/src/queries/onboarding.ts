import { getSetupStage, saveOnboarding } from '@/data/repositories/onboarding';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useSetupStage() {
  return useLocalQuery({
    queryKey: ['setupStage'],
    tables: ['setting', 'lifeArea'],
    read: getSetupStage,
  });
}

export function useSaveOnboarding() {
  return useLocalMutation(saveOnboarding, { hasInlineError: true });
}
