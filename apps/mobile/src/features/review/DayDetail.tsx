import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Separator } from '@/components/lists/ListGroup';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useDayActivity } from '@/queries/review';

import { SessionListItem } from '../history/SessionListItem';

/** The sessions behind one bar of the chart. */
export function DayDetail({ date }: { date: CalendarDate }) {
  const sessions = useDayActivity(date).data?.sessions;
  return (
    <View style={styles.container}>
      {sessions?.map((session) => (
        <Fragment key={session.id}>
          <Separator inset={0} />
          <SessionListItem session={session} />
        </Fragment>
      ))}
      {sessions?.length === 0 && (
        <Text variant="subhead" color="textSecondary" align="center">
          {translate('review.focus.noneOnDay')}
        </Text>
      )}
      <Button
        size="small"
        variant="tonal"
        icon="create-outline"
        label={translate('review.focus.writeAboutDay')}
        onPress={() => router.navigate(`/journal/new?date=${date}`)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACE.lg },
  button: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm, marginBottom: SPACE.md },
});
