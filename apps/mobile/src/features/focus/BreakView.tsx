import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { Break } from '@/data/repositories/breaks';
import type { SessionSetup } from '@/data/repositories/sessionCommands';
import { formatInstantTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';
import { useEndBreak } from '@/queries/breaks';
import { useSessionLinkDetails, useSessionSetup } from '@/queries/sessionSetup';
import { useStartSession } from '@/queries/sessionStart';
import { useToday } from '@/state/TodayContext';

import { ButtonPair } from './ButtonPair';
import { TimerDial } from './dial/TimerDial';
import { FocusHeading } from './FocusHeading';
import { useBreakRemainingSec } from './useClockValue';
import { useCompletionHaptic } from './useCompletionHaptic';

export function BreakView({ currentBreak }: { currentBreak: Break }) {
  const { data: nextSetup } = useSessionSetup({ repeatsLastSession: true });
  const startSession = useStartSession();

  return (
    <ScrollContent
      footer={
        <ButtonPair>
          <EndBreakButton currentBreak={currentBreak} />
          <Button
            icon="play"
            label={translate('focus.break.startNext')}
            onPress={() => nextSetup && startSession(nextSetup)}
          />
        </ButtonPair>
      }
    >
      <BreakTimer currentBreak={currentBreak} />
      <View style={styles.details}>{nextSetup && <NextSession setup={nextSetup} />}</View>
    </ScrollContent>
  );
}

function EndBreakButton({ currentBreak }: { currentBreak: Break }) {
  const endBreak = useEndBreak();
  const isOver = useBreakRemainingSec(currentBreak) === 0;
  return (
    <Button
      variant="secondary"
      label={translate(isOver ? 'focus.break.over.end' : 'focus.break.running.end')}
      onPress={() => endBreak.mutate()}
    />
  );
}

function BreakTimer({ currentBreak }: { currentBreak: Break }) {
  const { timeZone } = useToday();
  const remainingSec = useBreakRemainingSec(currentBreak);
  const phase = remainingSec > 0 ? 'running' : 'over';
  const time = formatInstantTime(currentBreak.endsAt, timeZone);
  useCompletionHaptic(remainingSec === 0);

  return (
    <>
      <FocusHeading
        title={translate(`focus.break.${phase}.title`)}
        subtitle={translate(`focus.break.${phase}.subtitle`)}
      />
      <TimerDial
        size="large"
        digits={formatTimer(remainingSec)}
        caption={translate(`focus.break.${phase}.caption`, { time })}
        fraction={remainingSec / (currentBreak.durationMin * 60)}
      />
    </>
  );
}

function NextSession({ setup }: { setup: SessionSetup }) {
  const { data: details } = useSessionLinkDetails(setup);
  if (!details) return null;
  const { taskTitle, goalTitle, color } = details;
  return (
    <Section title={translate('focus.break.upNext')}>
      <ListGroup>
        <ListRow
          leading={<ColorDot color={color} size={10} />}
          title={taskTitle ?? goalTitle ?? translate('common.focusSession')}
          subtitle={joinDetails([taskTitle && goalTitle, formatMinutes(setup.plannedMin)])}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 2, justifyContent: 'center' } });
