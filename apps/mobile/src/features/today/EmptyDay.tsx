import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { translate } from '@/i18n/translate';

import type { PlanningActions } from './PlannedSection';

export function EmptyDay({ onAddTask, onPlanMyDay }: PlanningActions) {
  return (
    <EmptyState icon="sunny-outline" title={translate('today.empty')}>
      <Button size="small" icon="add" label={translate('tasks.addTask')} onPress={onAddTask} />
      <Button
        size="small"
        variant="secondary"
        label={translate('today.openInbox')}
        onPress={() => router.navigate('/inbox')}
      />
      {onPlanMyDay && (
        <Button
          size="small"
          variant="tonal"
          icon="sparkles"
          label={translate('today.planMyDay')}
          onPress={onPlanMyDay}
        />
      )}
    </EmptyState>
  );
}
