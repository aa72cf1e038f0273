import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { translate } from '@/i18n/translate';

export function MissingGoalState() {
  return (
    <EmptyState
      icon="flag-outline"
      title={translate('goals.missing.title')}
      message={translate('goals.missing.message')}
    >
      <Button
        size="small"
        label={translate('goals.missing.showGoals')}
        onPress={() => router.dismissTo('/goals')}
      />
    </EmptyState>
  );
}
