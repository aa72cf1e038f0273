import { router } from 'expo-router';

import { GradientSurface } from '@/components/GradientSurface';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { Touchable } from '@/components/Touchable';
import type { Break } from '@/data/repositories/breaks';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';
import { useBreak } from '@/queries/breaks';

import { useBreakRemainingSec } from '../useClockValue';

const SIZE = 62;

/** The round button beside the tabs that opens Focus. During a break it shows the countdown. */
export function FocusLauncher() {
  const styles = useStyles();
  const { data: currentBreak } = useBreak();
  return (
    <Touchable
      aria-label={translate('focus.title')}
      onPress={() => router.navigate('/focus')}
      style={styles.button}
    >
      <GradientSurface gradient="summaryCard" style={styles.content}>
        {currentBreak ? <BreakCountdown currentBreak={currentBreak} /> : <LauncherLabel />}
      </GradientSurface>
    </Touchable>
  );
}

function BreakCountdown({ currentBreak }: { currentBreak: Break }) {
  const remainingSec = useBreakRemainingSec(currentBreak);
  if (remainingSec === 0) return <LauncherLabel />;
  return <LauncherLabel icon="cafe-outline" text={formatTimer(remainingSec)} />;
}

function LauncherLabel({
  icon = 'timer-outline',
  text = translate('focus.title'),
}: {
  icon?: IconName;
  text?: string;
}) {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} size={24} color="primary" />
      <Text variant="small" weight="bold" maxFontSizeMultiplier={1.15} style={styles.label}>
        {text}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  button: { borderRadius: SIZE / 2, boxShadow: shadows.floating },
  content: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
  label: { fontSize: 11, lineHeight: 14, fontVariant: ['tabular-nums'] },
}));
