import { router } from 'expo-router';

import { GradientSurface } from '@/components/GradientSurface';
import { IconButton } from '@/components/IconButton';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { translate } from '@/i18n/translate';

import { SessionStatus } from './SessionStatus';
import { usePauseToggle } from '../usePauseToggle';

/** Floats above the tabs while a session is active. */
export function SessionBar({ session }: { session: SessionSummary }) {
  const styles = useStyles();
  const pauseToggle = usePauseToggle(session);
  return (
    <GradientSurface gradient="summaryCard" style={styles.bar}>
      <Touchable
        accessibilityHint={translate('focus.openHint')}
        onPress={() => router.navigate('/focus')}
        style={styles.status}
      >
        <SessionStatus session={session} />
      </Touchable>
      <IconButton {...pauseToggle} />
    </GradientSurface>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.sm,
    borderRadius: CORNER_RADIUS.sheet,
    boxShadow: shadows.floating,
  },
  status: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: 9 },
}));
