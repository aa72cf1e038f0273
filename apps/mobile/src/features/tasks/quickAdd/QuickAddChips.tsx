import type { QuickAddToken } from '@longarc/core/tasks/quickAddTokens';

import { Chip, ChipGroup } from '@/components/Chip';
import { formatRelativeDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { formatDueDate } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { TASK_FIELD_ICONS } from '../taskFieldIcons';
import type { QuickAddState } from './useQuickAddForm';

const DEFAULT_FIELDS = ['plannedDate', 'goalId', 'projectId'] as const;

/** One chip for each default and each recognized token of the task that is being typed. */
export function QuickAddChips({ quickAdd }: { quickAdd: QuickAddState }) {
  const { today } = useToday();
  const { tokens, defaults, mentionTargets } = quickAdd;

  function formatValue({ field, value }: Pick<QuickAddToken, 'field' | 'value'>): string {
    if (typeof value === 'number') return formatMinutes(value);
    if (field === 'plannedDate') return formatRelativeDate(value, today);
    if (field === 'dueDate') return formatDueDate(value, today);
    if (field === 'tags') return value;
    return (
      mentionTargets.find(({ id }) => id === value)?.name ?? translate(`tasks.fields.${field}`)
    );
  }

  const appliedDefaults = DEFAULT_FIELDS.flatMap((field) => {
    const value = defaults[field];
    return value && !tokens.some((token) => token.field === field) ? { field, value } : [];
  });
  if (appliedDefaults.length + tokens.length === 0) return null;

  return (
    <ChipGroup>
      {appliedDefaults.map((entry) => (
        <Chip
          key={entry.field}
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
