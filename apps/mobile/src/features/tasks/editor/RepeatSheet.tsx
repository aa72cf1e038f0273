import {
  getDayOfMonth,
  getIsoWeekday,
  WEEKDAYS,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { taskSchema, type RepeatRule } from '@longarc/core/rows/task';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { WeekdayPicker } from '@/components/forms/WeekdayPicker';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { getErrorMessage } from '@/services/errorMessage';

import { DayOfMonthPicker } from './DayOfMonthPicker';

const FREQUENCIES = ['never', 'daily', 'weekly', 'monthly'] as const;
const SHORTEST_MONTH_DAY_COUNT = 28;

type Frequency = (typeof FREQUENCIES)[number];

interface RepeatSheetProps {
  rule: RepeatRule | null;
  /** Gives a new rule its weekday or day of the month. */
  referenceDate: CalendarDate;
  onSelect: (rule: RepeatRule | null) => void;
  onClose: () => void;
}

export function RepeatSheet({ rule, referenceDate, onSelect, onClose }: RepeatSheetProps) {
  const [frequency, setFrequency] = useState(getFrequency(rule));
  const [weekdays, setWeekdays] = useState(
    rule?.type === 'weekly' ? rule.weekdays : [getIsoWeekday(referenceDate)],
  );
  const [dayOfMonth, setDayOfMonth] = useState(
    rule?.type === 'monthly' ? rule.dayOfMonth : getDayOfMonth(referenceDate),
  );
  const rulesByFrequency: Record<Frequency, RepeatRule | null> = {
    never: null,
    daily: { type: 'weekly', weekdays: WEEKDAYS },
    weekly: { type: 'weekly', weekdays },
    monthly: { type: 'monthly', dayOfMonth },
  };
  const { error } = taskSchema.shape.repeat.safeParse(rulesByFrequency[frequency]);

  function getHint(): string {
    if (frequency === 'never') return translate('tasks.repeat.neverHint');
    const exceedsShortMonths = frequency === 'monthly' && dayOfMonth > SHORTEST_MONTH_DAY_COUNT;
    return translate(exceedsShortMonths ? 'tasks.repeat.shortMonthHint' : 'tasks.repeat.hint');
  }

  return (
    <Sheet title={translate('tasks.fields.repeat')} onClose={onClose}>
      <SegmentedControl
        label={translate('tasks.fields.repeat')}
        options={FREQUENCIES.map((value) => ({ value, label: translate(`tasks.repeat.${value}`) }))}
        selectedValue={frequency}
        onSelect={setFrequency}
      />
      {frequency === 'weekly' && <WeekdayPicker value={weekdays} onChange={setWeekdays} />}
      {frequency === 'monthly' && <DayOfMonthPicker value={dayOfMonth} onChange={setDayOfMonth} />}
      <FieldMessage error={error && getErrorMessage(error)} hint={getHint()} />
      <Button
        label={translate('common.actions.done')}
        disabled={error !== undefined}
        onPress={() => {
          onClose();
          onSelect(rulesByFrequency[frequency]);
        }}
      />
    </Sheet>
  );
}

function getFrequency(rule: RepeatRule | null): Frequency {
  if (!rule) return 'never';
  return rule.type === 'weekly' && rule.weekdays.length === WEEKDAYS.length ? 'daily' : rule.type;
}
