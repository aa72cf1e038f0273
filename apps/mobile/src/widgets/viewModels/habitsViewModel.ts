import type {
  CompanionDay,
  CompanionHabit,
  CompanionSnapshot,
} from '@longarc/core/companion/snapshot';

import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { buildForCurrentDay, createNotice, type NoticeViewModel } from './notice';
import { createActionTap, createLinkTap, type WidgetTap } from './widgetTap';

/** From this target on, "6,240 of 8,000" is too wide for the line under a ring. */
const MIN_OMITTED_TARGET = 1_000;

export interface HabitViewModel extends Pick<CompanionHabit, 'id' | 'name'> {
  detail: string;
  icon: 'check' | 'plus' | 'minus' | 'heart' | 'alert';
  /** The ring, from 0 to 1. */
  fraction: number;
  isOverLimit: boolean;
  tap: WidgetTap;
}

type HabitsViewModel =
  { type: 'habits'; title: string; summary: string; habits: HabitViewModel[] } | NoticeViewModel;

export function buildHabitsViewModel(
  snapshot: CompanionSnapshot | null,
  now: Date,
  maxCount: number,
): HabitsViewModel {
  return buildForCurrentDay(snapshot, now, (currentSnapshot, day): HabitsViewModel => {
    if (day.habits.length === 0) return createNotice('noHabits');
    const habits = selectHabits(day.habits, maxCount);
    return {
      type: 'habits',
      ...describeProgress(day.habits),
      habits: habits.map((habit) => buildHabit(currentSnapshot, day, habit)),
    };
  });
}

/** A limit can be exceeded until midnight, so only a build habit is ever done. */
function isDone({ kind, isMet }: CompanionHabit): boolean {
  return kind === 'build' && isMet;
}

/** Keeps the order of `habits`. Beyond `maxCount`, done habits are left out first. */
function selectHabits(habits: CompanionHabit[], maxCount: number): CompanionHabit[] {
  const pendingHabits = habits.filter((habit) => !isDone(habit));
  const selectedHabits = [...pendingHabits, ...habits.filter(isDone)].slice(0, maxCount);
  return habits.filter((habit) => selectedHabits.includes(habit));
}

function describeProgress(habits: CompanionHabit[]): { title: string; summary: string } {
  const dueCount = habits.filter(({ kind }) => kind === 'build').length;
  const metCount = habits.filter(isDone).length;
  if (dueCount === 0) return { title: translate('widgets.names.Habits'), summary: '' };
  return {
    title: translate(metCount === dueCount ? 'widgets.habits.allDone' : 'widgets.names.Habits'),
    summary: translate('widgets.habits.metCount', { metCount, dueCount }),
  };
}

function buildHabit(
  snapshot: CompanionSnapshot,
  { date }: CompanionDay,
  habit: CompanionHabit,
): HabitViewModel {
  const { id, name, kind, input, target, value } = habit;
  const isOverLimit = kind === 'reduce' && value > target;
  const nextValue = input === 'toggle' && value > 0 ? 0 : value + 1;
  return {
    id,
    name,
    detail: formatDetail(habit),
    icon: isOverLimit ? 'alert' : getIcon(habit),
    fraction: target > 0 ? Math.min(1, value / target) : Number(isOverLimit),
    isOverLimit,
    tap:
      input === 'number'
        ? createLinkTap(`/habit/${id}`)
        : createActionTap(snapshot, { type: 'setHabitValue', habitId: id, date, value: nextValue }),
  };
}

function getIcon(habit: CompanionHabit): HabitViewModel['icon'] {
  if (habit.input === 'toggle') return habit.kind === 'build' ? 'check' : 'minus';
  if (isDone(habit)) return 'check';
  return habit.isHealthLinked ? 'heart' : 'plus';
}

function formatDetail({ kind, input, value, target }: CompanionHabit): string {
  if (input === 'toggle') {
    return translate(`widgets.habits.${kind}.${value > 0 ? 'ticked' : 'open'}`);
  }
  if (target >= MIN_OMITTED_TARGET) return formatNumber(value);
  const amounts = { value: formatNumber(value), target: formatNumber(target) };
  return translate(`widgets.habits.${kind}.amount`, amounts);
}
