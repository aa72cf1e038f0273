import { isCheckInDue, isTargetMet } from '@longarc/core/habits/habitDay';
import type { Habit } from '@longarc/core/rows/habit';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { SortableListGroup, type ReorderActions } from '@/components/lists/SortableListGroup';
import type { HabitSummary } from '@/data/repositories/habitSummaries';
import { translate } from '@/i18n/translate';
import { useReorderHabits } from '@/queries/habits';

import { HABIT_TEXT_INSET, HabitListItem } from '../HabitListItem';

/** One day's check-ins, grouped into Build, Reduce and not scheduled. */
export function HabitSections({
  summaries,
  isToday,
}: {
  summaries: HabitSummary[];
  isToday: boolean;
}) {
  const unscheduledSummaries = summaries.filter(({ day }) => !day.isScheduled);
  return (
    <>
      <KindSection kind="build" summaries={summaries} />
      <KindSection kind="reduce" summaries={summaries} />
      {unscheduledSummaries.length > 0 && (
        <Section
          title={translate(isToday ? 'habits.list.unscheduledToday' : 'habits.status.unscheduled')}
        >
          <ListGroup separatorInset={HABIT_TEXT_INSET}>
            {unscheduledSummaries.map((summary) => renderSummary(summary))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function KindSection({ kind, summaries }: { kind: Habit['kind']; summaries: HabitSummary[] }) {
  const { mutate: reorderHabits } = useReorderHabits();
  const items = summaries.filter(({ day }) => day.isScheduled && day.habit.kind === kind);
  const dueDays = items.map(({ day }) => day).filter(isCheckInDue);
  const counts = { metCount: dueDays.filter(isTargetMet).length, dueCount: dueDays.length };

  if (items.length === 0) return null;
  return (
    <Section
      title={translate(`habits.kinds.${kind}`)}
      detail={counts.dueCount > 0 ? translate(`habits.tally.${kind}`, counts) : undefined}
    >
      <SortableListGroup
        items={items}
        renderItem={renderSummary}
        separatorInset={HABIT_TEXT_INSET}
        onReorder={(reorderedItems) => reorderHabits(reorderedItems.map(({ id }) => id))}
      />
    </Section>
  );
}

function renderSummary({ id, ...summary }: HabitSummary, reorderActions?: ReorderActions) {
  return <HabitListItem key={id} {...summary} reorderActions={reorderActions} />;
}
