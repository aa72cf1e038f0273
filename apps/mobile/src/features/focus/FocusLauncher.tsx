import { router } from 'expo-router';

import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';

const SIZE = 62;

/** The round button beside the tabs that opens Focus. */
export function FocusLauncher() {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={translate('focus.title')}
      onPress={() => router.navigate('/focus')}
      style={styles.button}
    >
      <GradientSurface gradient="summaryCard" style={styles.content}>
        <Icon name="timer-outline" size={24} color="primary" />
        <Text variant="small" weight="bold" maxFontSizeMultiplier={1.15} style={styles.label}>
          {translate('focus.title')}
        </Text>
      </GradientSurface>
    </Touchable>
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
  label: { fontSize: 11, lineHeight: 14 },
}));
