import type { HealthMetric } from '@longarc/core/rows/healthConsent';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { TimeSheet } from '@/components/overlays/TimeSheet';
import { formatTimeOfDay } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useHealthLinks } from '@/queries/health';

import { HealthBanner } from '../../health/HealthBanner';
import { HealthLinkFlow } from '../../health/HealthLinkFlow';
import { getMetricName } from '../../health/healthMetrics';
import { useEnableHabitReminders } from '../../notifications/useEnableHabitReminders';
import type { HabitForm } from './habitFormSchema';

const DEFAULT_REMINDER_TIME = '09:00';
const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function HabitOptionFields({ form }: { form: HabitForm }) {
  const [type, reminderTime, healthMetric] = useWatch({
    control: form.control,
    name: ['type', 'reminderTime', 'healthMetric'],
  });
  const enableHabitReminders = useEnableHabitReminders();
  const { data: healthLinks } = useHealthLinks();
  const [openSheet, setOpenSheet] = useState<'reminder' | 'health' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectReminderTime(time: string | null) {
    closeSheet();
    form.setValue('reminderTime', time, USER_EDIT_OPTIONS);
    if (time) enableHabitReminders();
  }

  function selectMetric(metric: HealthMetric | null) {
    form.setValue('healthMetric', metric, USER_EDIT_OPTIONS);
    if (!metric) return;
    form.setValue('unit', translate(`health.metrics.${metric}.unit`), USER_EDIT_OPTIONS);
    if (form.getValues('name') === '')
      form.setValue('name', getMetricName(metric), USER_EDIT_OPTIONS);
  }

  return (
    <>
      <Section title={translate('habits.form.options')}>
        <ListGroup>
          <ListRow
            icon="notifications-outline"
            title={translate('habits.form.reminder')}
            value={reminderTime ? formatTimeOfDay(reminderTime) : translate('habits.form.off')}
            onPress={() => setOpenSheet('reminder')}
          />
          {type === 'numeric' && (
            <ListRow
              icon="heart-outline"
              title={translate('habits.form.healthLink')}
              value={healthMetric ? getMetricName(healthMetric) : translate('habits.form.off')}
              onPress={() => setOpenSheet('health')}
            />
          )}
        </ListGroup>
      </Section>
      {type === 'numeric' && healthMetric && <HealthBanner metric={healthMetric} />}
      {openSheet === 'reminder' && (
        <TimeSheet
          title={translate('habits.form.reminder')}
          value={reminderTime ?? DEFAULT_REMINDER_TIME}
          onSelect={selectReminderTime}
          onClose={closeSheet}
        >
          {reminderTime !== null && (
            <Button
              variant="plain"
              label={translate('habits.form.removeReminder')}
              onPress={() => selectReminderTime(null)}
            />
          )}
        </TimeSheet>
      )}
      {openSheet === 'health' && healthLinks && (
        <HealthLinkFlow
          links={healthLinks}
          selectedMetric={healthMetric}
          onSelect={selectMetric}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
