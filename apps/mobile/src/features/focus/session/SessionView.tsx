import { getZonedDate } from '@longarc/core/dates/timeZone';
import { isSessionActive } from '@longarc/core/sessions/timing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { SPACE } from '@/components/theme/tokens';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';
import { useEarlierSessionCount } from '@/queries/sessions';
import { useToday } from '@/state/TodayContext';

import { SessionAlertPrompt } from '../../notifications/SessionAlertPrompt';
import { FocusHeading } from '../FocusHeading';
import { KeepScreenOn } from './KeepScreenOn';
import { LiveGoalCard } from './LiveGoalCard';
import { PresetPill } from './PresetPill';
import { SessionControls } from './SessionControls';
import { SessionDial } from './SessionDial';
import { SessionOptionsSheet } from './SessionOptionsSheet';
import { LinkGoalChip } from './LinkGoalChip';
import { ExtendChip } from './ExtendChip';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

/** A running or paused session, or one that has just ended under its finish sheet. */
export function SessionView({ session }: { session: SessionSummary }) {
  const { data: goal } = useGoalProgress(session.resolvedGoalId);
  const subtitle = useSessionSubtitle(session.startedAt);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const isActive = isSessionActive(session);

  return (
    <>
      <NavigationBar isModal title={<PresetPill session={session} />}>
        <IconButton
          icon="ellipsis-horizontal"
          label={translate('focus.options.title')}
          onPress={() => setIsOptionsSheetOpen(true)}
        />
      </NavigationBar>
      <ScrollContent footer={<SessionControls session={session} />}>
        <FocusHeading title={session.name} subtitle={subtitle} />
        <SessionDial session={session} goal={goal} />
        <View style={styles.details}>
          {isActive && <SessionAlertPrompt />}
          {goal && <LiveGoalCard session={session} goal={goal} />}
          <View style={styles.chips}>
            <ExtendChip session={session} />
            {isActive && goal === null && <LinkGoalChip sessionId={session.id} />}
          </View>
        </View>
      </ScrollContent>
      {session.state === 'running' && <KeepScreenOn />}
      {isActive && isOptionsSheetOpen && (
        <SessionOptionsSheet session={session} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </>
  );
}

function useSessionSubtitle(startedAt: string): string {
  const { today, timeZone } = useToday();
  const { data: earlierCount } = useEarlierSessionCount(startedAt);
  const startDate = getZonedDate(startedAt, timeZone);
  if (startDate !== today)
    return translate('focus.startedOn', { date: formatDate(startDate, 'full') });
  if (earlierCount === undefined) return '';

  const ordinal = ORDINALS[earlierCount];
  return ordinal
    ? translate(`focus.sessionOfDay.${ordinal}`)
    : translate('focus.sessionOfDay.later', { number: earlierCount + 1 });
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.sm },
});
