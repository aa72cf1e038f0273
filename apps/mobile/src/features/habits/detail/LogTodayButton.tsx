import type { HabitDay } from '@longarc/core/habits/habitDay';

import { Button } from '@/components/Button';
import { translate } from '@/i18n/translate';
import { useEditHabitDay } from '@/queries/habitLogs';

/** A longer unit would wrap the button's label. */
const MAX_LABEL_UNIT_LENGTH = 14;

export function LogTodayButton({ day, onEdit }: { day: HabitDay; onEdit: () => void }) {
  const { mutate: editDay } = useEditHabitDay(day);
  const { kind, type, unit } = day.habit;

  if (type === 'numeric') {
    const label =
      unit && unit.length <= MAX_LABEL_UNIT_LENGTH
        ? translate('habits.detail.logTodayUnit', { unit })
        : translate('habits.detail.logToday');
    return <Button label={label} onPress={onEdit} />;
  }
  if (day.source !== null) {
    return <Button variant="tonal" label={translate('habits.detail.editToday')} onPress={onEdit} />;
  }
  return (
    <Button
      variant={kind === 'build' && day.isScheduled ? 'primary' : 'secondary'}
      label={translate(`habits.detail.tick.${kind}`)}
      onPress={() => editDay({ type: 'setValue', value: 1 })}
    />
  );
}
