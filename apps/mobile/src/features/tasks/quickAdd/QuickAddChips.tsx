import type { QuickAddToken } from '@longarc/core/tasks/quickAddTokens';

import { Chip, ChipGroup } from '@/components/Chip';
import { formatRelativeDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { formatDueDate } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';
import { useToday } from '@/state/TodayContext';

import { TASK_FIELD_ICONS } from '../taskFieldIcons';
import type { QuickAddState } from './useQuickAddForm';

const DEFAULT_FIELDS = ['plannedDate', 'goalId', 'projectId', 'lifeAreaId', 'tags'] as const;

interface AppliedDefault {
  field: (typeof DEFAULT_FIELDS)[number];
  value: string;
}

/** One chip for each default and each recognized token of the task that is being typed. */
export function QuickAddChips({ quickAdd }: { quickAdd: QuickAddState }) {
  const { today } = useToday();
  const { data: lifeAreas = [] } = useLifeAreas();
  const { tokens, defaults, mentionTargets } = quickAdd;

  function formatValue({ field, value }: QuickAddToken | AppliedDefault): string {
    if (typeof value === 'number') return formatMinutes(value);
    if (field === 'plannedDate') return formatRelativeDate(value, today);
    if (field === 'dueDate') return formatDueDate(value, today);
    if (field === 'tags') return value;
    return (
      [...mentionTargets, ...lifeAreas].find(({ id }) => id === value)?.name ??
      translate(`tasks.fields.${field}`)
    );
  }

  const appliedDefaults = DEFAULT_FIELDS.flatMap((field): AppliedDefault[] => {
    if (field === 'tags') return (defaults.tags ?? []).map((value) => ({ field, value }));
    const value = defaults[field];
    return value && !tokens.some((token) => token.field === field) ? [{ field, value }] : [];
  });
  if (appliedDefaults.length + tokens.length === 0) return null;

  return (
    <ChipGroup>
      {appliedDefaults.map((entry) => (
        <Chip
          key={entry.value}
          label={formatValue(entry)}
          aria-label={translate('tasks.quickAdd.removeDefault', { label: formatValue(entry) })}
          icon={TASK_FIELD_ICONS[entry.field]}
          trailingIcon="close"
          onPress={() => quickAdd.removeDefault(entry.field)}
        />
      ))}
      {tokens.map((token) => (
        <Chip
          key={token.index}
          isSelected
          label={formatValue(token)}
          aria-label={translate('tasks.quickAdd.keepAsText', { label: formatValue(token) })}
          icon={TASK_FIELD_ICONS[token.field]}
          trailingIcon="close"
          onPress={() => quickAdd.keepAsText(token.text)}
        />
      ))}
    </ChipGroup>
  );
}
