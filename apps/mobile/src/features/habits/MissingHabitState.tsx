import { MissingState } from '@/components/screen/MissingState';
import { translate } from '@/i18n/translate';

export function MissingHabitState() {
  return (
    <MissingState
      icon="leaf-outline"
      title={translate('habits.detail.missingTitle')}
      message={translate('habits.detail.missingMessage')}
    />
  );
}
