import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { StatTiles } from '@/components/StatTiles';
import { SPACE } from '@/components/theme/tokens';
import { formatNumber, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useDayActivity } from '@/queries/review';

const MAX_TASK_COUNT = 12;

/** The focus time, session notes and completed tasks of the day that an entry is about. */
export function DayActivitySection({ date }: { date: CalendarDate }) {
  const { data: activity } = useDayActivity(date);
  if (!activity) return null;
  const { focusedSec, sessions, doneTasks } = activity;
  if (sessions.length === 0 && doneTasks.length === 0) return null;

  const sessionsWithNotes = sessions.filter(({ note }) => note);
  const hiddenTaskCount = doneTasks.length - MAX_TASK_COUNT;
  return (
    <Section title={translate('journal.activity.title')}>
      <View style={styles.content}>
        <StatTiles
          stats={[
            { label: translate('journal.activity.focus'), value: formatSeconds(focusedSec) },
            {
              label: translate('journal.activity.sessions', { count: sessions.length }),
              value: formatNumber(sessions.length),
            },
            {
              label: translate('journal.activity.tasksDone', { count: doneTasks.length }),
              value: formatNumber(doneTasks.length),
            },
          ]}
        />
        {sessionsWithNotes.length + doneTasks.length > 0 && (
          <ListGroup>
            {sessionsWithNotes.map(({ id, name, note }) => (
              <ListRow
                key={id}
                icon="chatbox-ellipses-outline"
                title={name}
                subtitle={note ?? ''}
              />
            ))}
            {doneTasks.slice(0, MAX_TASK_COUNT).map(({ id, title }) => (
              <ListRow key={id} icon="checkmark-circle" iconColor="primary" title={title} />
            ))}
            {hiddenTaskCount > 0 && (
              <ListRow
                icon="ellipsis-horizontal"
                titleColor="textSecondary"
                title={translate('journal.activity.moreTasks', { count: hiddenTaskCount })}
              />
            )}
          </ListGroup>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm } });
