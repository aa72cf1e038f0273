import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/screen/navigateBack';
import { translate } from '@/i18n/translate';

export function MissingHabitState() {
  return (
    <EmptyState
      icon="leaf-outline"
      title={translate('habits.detail.missingTitle')}
      message={translate('habits.detail.missingMessage')}
    >
      <Button size="small" label={translate('common.actions.close')} onPress={navigateBack} />
    </EmptyState>
  );
}
