import type { DayFocus } from '@longarc/core/review/weekFocus';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/lists/ListGroup';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { formatDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useDayActivity } from '@/queries/review';

import { SessionListItem } from '../../history/SessionListItem';
import { LifeAreaBreakdown } from './LifeAreaBreakdown';

/** The life areas and sessions behind one bar of the chart. */
export function DayDetail({ day, onClose }: { day: DayFocus; onClose: () => void }) {
  const { data: activity } = useDayActivity(day.date);
  const total = day.minutes > 0 ? formatMinutes(day.minutes) : translate('review.focus.noneOnDay');
  return (
    <>
      <Separator inset={0} />
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {joinDetails([formatDate(day.date, 'weekdayDayMonth'), total])}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label={translate('review.focus.wholeWeek')}
          onPress={onClose}
        />
      </View>
      <LifeAreaBreakdown lifeAreas={day.lifeAreas} />
      {activity?.sessions.map((session) => (
        <Fragment key={session.id}>
          <Separator inset={0} />
          <View style={styles.session}>
            <SessionListItem session={session} />
          </View>
        </Fragment>
      ))}
      <Button
        size="small"
        variant="tonal"
        icon="create-outline"
        label={translate('review.focus.writeAboutDay')}
        onPress={() => router.navigate(`/journal/new?date=${day.date}`)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  title: { flex: 1 },
  session: { marginHorizontal: -SPACE.lg },
  button: { marginTop: SPACE.xs, marginBottom: SPACE.md },
});
