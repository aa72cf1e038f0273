import type { FocusSession } from '@longarc/core/rows/focusSession';
import { hasLongOvertime } from '@longarc/core/sessions/overtime';
import { createEndedTiming, type SessionPeriod } from '@longarc/core/sessions/pastSessions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { formatSessionLength } from '@/i18n/sessionText';
import { translate } from '@/i18n/translate';

import { OvertimeOffer } from './OvertimeOffer';

interface PeriodSummaryProps {
  period: SessionPeriod;
  session: FocusSession | null;
  onChange: (period: SessionPeriod) => void;
}

/** The focused time that the edited period gives, and the offer to trim a forgotten timer. */
export function PeriodSummary({ period, session, onChange }: PeriodSummaryProps) {
  const [isLengthConfirmed, setIsLengthConfirmed] = useState(false);
  const { focusedSec, state } = createEndedTiming(period);
  const needsLengthConfirmation =
    session &&
    !isLengthConfirmed &&
    hasLongOvertime(session) &&
    hasLongOvertime({ ...session, focusedSec });

  return (
    <>
      <View accessible style={styles.length}>
        <Text variant="display">{formatSessionLength(focusedSec)}</Text>
        <Text variant="subhead" color="textSecondary">
          {translate(state === 'finished' ? 'history.editor.focused' : 'history.notCounted')}
        </Text>
      </View>
      {needsLengthConfirmation && (
        <OvertimeOffer
          period={period}
          plannedMin={session.plannedMin}
          onKeep={() => setIsLengthConfirmed(true)}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ length: { alignItems: 'center', paddingBottom: SPACE.xs } });
