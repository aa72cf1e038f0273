import type { CompanionAction } from '@longarc/core/companion/command';
import type {
  CompanionDay,
  CompanionHabit,
  CompanionSetup,
} from '@longarc/core/companion/snapshot';

interface WatchDayProps {
  day: CompanionDay;
  onAction: (action: CompanionAction) => void;
  onStart: (setup: CompanionSetup) => void;
}

export function WatchDay({ day, onAction, onStart }: WatchDayProps) {
  function checkInHabit({ id, input, value }: CompanionHabit) {
    const nextValue = input === 'toggle' && value > 0 ? 0 : value + 1;
    onAction({ type: 'setHabitValue', habitId: id, date: day.date, value: nextValue });
  }

  return (
    <>
      {day.tasks.map(({ id, title, completedAtMs, setup }) => (
        <p key={id}>
          <button aria-label={`Start ${title}`} onClick={() => onStart(setup)}>
            Start
          </button>
          <label>
            <input
              type="checkbox"
              checked={completedAtMs !== null}
              onChange={({ target }) =>
                onAction({
                  type: 'setTaskStatus',
                  taskId: id,
                  status: target.checked ? 'done' : 'open',
                })
              }
            />{' '}
            {title}
          </label>
        </p>
      ))}
      {day.habits.map((habit) => (
        <button key={habit.id} onClick={() => checkInHabit(habit)}>
          {habit.name}: {habit.value} of {habit.target}
        </button>
      ))}
    </>
  );
}
