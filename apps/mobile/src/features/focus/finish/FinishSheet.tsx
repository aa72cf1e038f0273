import { calculateBreakMin } from '@longarc/core/sessions/breaks';
import { hasLongOvertime } from '@longarc/core/sessions/overtime';
import { getSessionPeriod } from '@longarc/core/sessions/pastSessions';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { navigateBack } from '@/components/screen/navigateBack';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { formatSessionLength } from '@/i18n/sessionText';
import { translate } from '@/i18n/translate';
import { useStartBreak } from '@/queries/breaks';
import { useUpdateSession } from '@/queries/sessions';
import { useStartSession } from '@/queries/sessionStart';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { EnergySection } from '../../history/EnergySection';
import { OvertimeOffer } from '../../history/OvertimeOffer';
import { ButtonPair } from '../ButtonPair';
import { GoalResultCard } from './GoalResultCard';
import { SessionNoteInput } from './SessionNoteInput';
import { TaskDoneRow } from './TaskDoneRow';

interface FinishSheetProps {
  session: SessionSummary;
  /** Closes the sheet and stays on Focus. */
  onDismiss: () => void;
}

/** The result of a session that is saved already. Every edit in it is saved as it is made. */
export function FinishSheet(props: FinishSheetProps) {
  // Another device can finish the session while a different screen covers Focus.
  if (!useIsFocused()) return null;
  return props.session.state === 'finished' ? (
    <CountedSessionSheet {...props} />
  ) : (
    <ShortSessionSheet {...props} />
  );
}

function CountedSessionSheet({ session, onDismiss }: FinishSheetProps) {
  const { id, taskId } = session;
  const updateSession = useUpdateSession();
  const startBreak = useStartBreak(onDismiss);
  const lineCount = useScaledLineCount();
  const [isLengthConfirmed, setIsLengthConfirmed] = useState(false);
  const confirmLength = () => setIsLengthConfirmed(true);
  const needsLengthConfirmation = hasLongOvertime(session) && !isLengthConfirmed;
  const breakMin = calculateBreakMin(session.plannedMin);
  const title = translate('focus.result.saved');
  const buttons = (
    <ButtonPair hasLongLabel>
      <Button
        variant="secondary"
        icon="cafe-outline"
        label={translate('focus.break.start', { length: formatMinutes(breakMin) })}
        onPress={() => startBreak.mutate(breakMin)}
      />
      <Button label={translate('common.actions.done')} onPress={navigateBack} />
    </ButtonPair>
  );

  return (
    <Sheet title={title} isTitleHidden footer={buttons} onClose={onDismiss}>
      <ResultHeading
        title={title}
        focusedSec={session.focusedSec}
        detail={session.name}
        maxDetailLineCount={lineCount}
      />
      {needsLengthConfirmation && (
        <OvertimeOffer
          period={getSessionPeriod(session)}
          plannedMin={session.plannedMin}
          onKeep={confirmLength}
          onChange={(period) => updateSession.mutate({ id, period }, { onSuccess: confirmLength })}
        />
      )}
      <GoalResultCard session={session} offersAchievement={!needsLengthConfirmation} />
      <EnergySection
        title={translate('focus.result.energy')}
        value={session.energy}
        onChange={(energy) => updateSession.mutate({ id, energy })}
      />
      <SessionNoteInput session={session} />
      {taskId !== null && <TaskDoneRow taskId={taskId} color={session.color} />}
    </Sheet>
  );
}

function ShortSessionSheet({ session, onDismiss }: FinishSheetProps) {
  const startSession = useStartSession();
  const title = translate('focus.result.shortTitle');
  return (
    <Sheet title={title} isTitleHidden onClose={onDismiss}>
      <ResultHeading
        title={title}
        focusedSec={session.focusedSec}
        detail={translate('focus.result.shortMessage')}
      />
      <ButtonPair>
        <Button
          variant="secondary"
          label={translate('focus.result.startAgain')}
          onPress={() => startSession(session)}
        />
        <Button label={translate('common.actions.done')} onPress={navigateBack} />
      </ButtonPair>
    </Sheet>
  );
}

interface ResultHeadingProps {
  title: string;
  focusedSec: number;
  detail: string;
  maxDetailLineCount?: number;
}

function ResultHeading({ title, focusedSec, detail, maxDetailLineCount }: ResultHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subhead" color="textSecondary">
        {title}
      </Text>
      <Text variant="display">{formatSessionLength(focusedSec)}</Text>
      <Text
        variant="subhead"
        color="textSecondary"
        align="center"
        numberOfLines={maxDetailLineCount}
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
