import { useState } from 'react';

import type { GoalValues } from '@/data/repositories/goals';
import type { LifeAreaDraft } from '@/data/repositories/onboarding';
import { useSaveOnboarding } from '@/queries/onboarding';
import { useProfile } from '@/queries/profile';

import { useGoalForm } from '../goals/editor/useGoalForm';
import { useSplashDismissal } from '../navigation/useSplashDismissal';
import { FirstGoalPage } from './FirstGoalPage';
import { LifeAreasPage } from './LifeAreasPage';
import { ModePage } from './ModePage';
import type { OnboardingPageName } from './OnboardingPage';
import { useLifeAreaSelection } from './useLifeAreaSelection';

/** Holds the answers of every page, so that going back loses none. Nothing is saved before the last page. */
export function OnboardingScreen() {
  useSplashDismissal();
  const saveOnboarding = useSaveOnboarding();
  const [pageName, setPageName] = useState<OnboardingPageName>('mode');
  const [mode, setMode] = useState(useProfile().mode);
  const selection = useLifeAreaSelection();
  const goalForm = useGoalForm({});

  function openGoalPage(lifeAreas: LifeAreaDraft[]) {
    const lifeArea =
      lifeAreas.find(({ id }) => id === goalForm.getValues('lifeAreaId')) ?? lifeAreas[0];
    goalForm.setValue('lifeAreaId', lifeArea?.id ?? '');
    setPageName('goal');
  }

  function saveAnswers(goal: GoalValues | null) {
    return saveOnboarding.mutateAsync({ mode, lifeAreas: selection.selectedLifeAreas, goal });
  }

  switch (pageName) {
    case 'mode':
      return (
        <ModePage mode={mode} onSelect={setMode} onContinue={() => setPageName('lifeAreas')} />
      );
    case 'lifeAreas':
      return (
        <LifeAreasPage
          selection={selection}
          onBack={() => setPageName('mode')}
          onContinue={openGoalPage}
        />
      );
    case 'goal':
      return (
        <FirstGoalPage
          form={goalForm}
          lifeAreas={selection.selectedLifeAreas}
          onBack={() => setPageName('lifeAreas')}
          onFinish={saveAnswers}
        />
      );
  }
}
