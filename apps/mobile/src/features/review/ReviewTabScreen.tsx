import { getWeekStart } from '@longarc/core/dates/calendarDate';
import { parsePastDate } from '@longarc/core/review/journal';
import { router, useLocalSearchParams } from 'expo-router';

import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { JournalView } from '../journal/JournalView';
import { WeekView } from './WeekView';

const VIEW_OPTIONS = (['week', 'journal'] as const).map((value) => ({
  value,
  label: translate(`review.views.${value}`),
}));

/** The view and the week are route parameters, so that a link or a notification can set them. */
export function ReviewTabScreen() {
  const { today } = useToday();
  const params = useLocalSearchParams();
  const view = params.view === 'journal' ? 'journal' : 'week';
  const viewSwitcher = (
    <SegmentedControl
      optionRole="tab"
      label={translate('common.tabs.review')}
      options={VIEW_OPTIONS}
      selectedValue={view}
      onSelect={(selectedView) => router.setParams({ view: selectedView })}
    />
  );

  if (view === 'journal') return <JournalView viewSwitcher={viewSwitcher} />;
  return (
    <WeekView
      // A new week starts scrolled to the top.
      key={getWeekStart(today)}
      viewSwitcher={viewSwitcher}
      weekStart={getWeekStart(parsePastDate(params.week, today) ?? today)}
      // The current week has no parameter, so that it rolls over on Monday.
      onSelectWeek={(week) =>
        router.setParams({ week: week < getWeekStart(today) ? week : undefined })
      }
    />
  );
}
