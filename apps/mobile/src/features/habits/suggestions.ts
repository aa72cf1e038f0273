import { WEEKDAYS } from '@longarc/core/dates/calendarDate';

import type { IconName } from '@/components/Icon';
import { translate } from '@/i18n/translate';

import type { HabitDefinition } from './habitDescription';

export const BLANK_HABIT: HabitDefinition = {
  name: '',
  kind: 'build',
  type: 'check',
  target: 1,
  unit: null,
  weekdays: WEEKDAYS,
  reminderTime: null,
  healthMetric: null,
};

export const HABIT_SUGGESTIONS: (HabitDefinition & { key: string; icon: IconName })[] = [
  {
    ...BLANK_HABIT,
    key: 'read',
    icon: 'book-outline',
    name: translate('habits.suggestions.read.name'),
    type: 'numeric',
    target: 20,
    unit: translate('habits.suggestions.read.unit'),
  },
  {
    ...BLANK_HABIT,
    key: 'stretch',
    icon: 'body-outline',
    name: translate('habits.suggestions.stretch.name'),
  },
  {
    ...BLANK_HABIT,
    key: 'walk',
    icon: 'footsteps-outline',
    name: translate('habits.suggestions.walk.name'),
    type: 'numeric',
    target: 8_000,
    unit: translate('habits.suggestions.walk.unit'),
  },
  {
    ...BLANK_HABIT,
    key: 'coffee',
    icon: 'cafe-outline',
    name: translate('habits.suggestions.coffee.name'),
    kind: 'reduce',
    type: 'numeric',
    target: 2,
    unit: translate('habits.suggestions.coffee.unit'),
  },
];
