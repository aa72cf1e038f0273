import { groupBy } from '@longarc/core/collections';
import { sumFocusedSec } from '@longarc/core/sessions/totals';

import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { CardSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import type { HistorySession } from '@/data/repositories/sessionHistory';
import { formatRelativeDate } from '@/i18n/dates';
import { formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useHistoryTotals } from '@/queries/sessions';
import { useToday } from '@/state/TodayContext';

import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { SessionListItem } from './SessionListItem';

interface HistoryListProps {
  /** Whole days only, so that each day's total is the sum of its rows. */
  sessions: HistorySession[];
  goalId: string | null;
  onEndReached: () => void;
}

export function HistoryList({ sessions, goalId, onEndReached }: HistoryListProps) {
  const { today } = useToday();
  const refreshControl = useSyncRefreshControl();
  const countedSessionsByDate = groupBy(
    sessions.filter(({ state }) => state === 'finished'),
    ({ date }) => date,
  );

  return (
    <SectionedList
      // A new filter starts at the top of its list.
      key={goalId}
      items={sessions}
      header={<HistoryTotals goalId={goalId} />}
      getSectionKey={({ date }) => date}
      renderSectionHeader={({ date }) => (
        <SectionHeader
          title={formatRelativeDate(date, today)}
          detail={formatSeconds(sumFocusedSec(countedSessionsByDate.get(date) ?? []))}
        />
      )}
      renderRow={(session) => (
        <SessionListItem session={session} isOverlapping={session.isOverlapping} />
      )}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

function HistoryTotals({ goalId }: { goalId: string | null }) {
  const { data: totals } = useHistoryTotals(goalId);
  if (!totals) return <CardSkeleton height={64} />;
  return (
    <StatTiles
      stats={[
        { label: translate('common.dates.today'), value: formatSeconds(totals.daySec) },
        { label: translate('history.thisWeek'), value: formatSeconds(totals.weekSec) },
        { label: translate('history.thisMonth'), value: formatSeconds(totals.monthSec) },
      ]}
    />
  );
}
