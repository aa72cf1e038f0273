import { isCheckInDue } from '@longarc/core/habits/habitDay';
import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';
import { useTodayCheckIns } from '@/queries/habits';

import { HABIT_TEXT_INSET, HabitListItem } from './HabitListItem';

/** Today's check-ins. It renders nothing when none is due. */
export function TodayHabitsSection() {
  const dueDays = useTodayCheckIns().data?.filter(isCheckInDue) ?? [];
  if (dueDays.length === 0) return null;
  return (
    <Section
      title={translate('common.tabs.habits')}
      action={{
        label: translate('habits.list.seeAll'),
        accessibleLabel: translate('habits.list.seeAllLabel'),
        onPress: () => router.navigate('/habits'),
      }}
    >
      <ListGroup separatorInset={HABIT_TEXT_INSET}>
        {dueDays.map((day) => (
          <HabitListItem key={day.habit.id} day={day} />
        ))}
      </ListGroup>
    </Section>
  );
}
