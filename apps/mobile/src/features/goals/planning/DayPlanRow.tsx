import type { DayPlanItem } from '@longarc/core/goals/dayPlan';

import { Icon } from '@/components/Icon';
import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { ListRow } from '@/components/lists/ListRow';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { formatPace } from '../paceText';

interface DayPlanRowProps extends DayPlanItem<GoalSummary> {
  isSelected: boolean;
  onToggle: () => void;
}

export function DayPlanRow({ goal, neededTodayMin, isSelected, onToggle }: DayPlanRowProps) {
  const { today } = useToday();
  const tint = useLifeAreaColor(goal.color);
  const { nextAction } = goal;
  const plannedDate = nextAction?.plannedDate;
  const title =
    nextAction?.title ?? translate('goals.breakDown.defaultActionTitle', { title: goal.title });
  const details = joinDetails([
    nextAction ? goal.title : translate('goals.planMyDay.newAction'),
    neededTodayMin === null
      ? formatPace(goal.pace, today)
      : translate('goals.planMyDay.neededToday', { duration: formatMinutes(neededTodayMin) }),
  ]);

  if (plannedDate === today) {
    return (
      <ListRow
        title={title}
        titleColor="textSecondary"
        subtitle={`${details}\n${translate('goals.planMyDay.alreadyPlanned')}`}
        leading={<Icon name="sunny-outline" size={22} tint={tint} />}
      />
    );
  }

  const moveNote =
    plannedDate &&
    translate('goals.planMyDay.movesFrom', { date: formatDate(plannedDate, 'weekdayDayMonth') });
  return (
    <CheckboxRow
      title={title}
      subtitle={moveNote ? `${details}\n${moveNote}` : details}
      isChecked={isSelected}
      tint={tint}
      shape="square"
      onPress={onToggle}
    />
  );
}
