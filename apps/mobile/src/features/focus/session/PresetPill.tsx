import type { FocusSession } from '@longarc/core/rows/focusSession';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE } from '@/components/theme/tokens';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { usePresets } from '@/queries/presets';

import { PRESET_ICONS } from '../../presets/presetOptions';

/** The preset and planned length of a session, as the title of its screen. */
export function PresetPill({ session }: { session: FocusSession }) {
  const styles = useStyles();
  const preset = usePresets().data?.find(({ id }) => id === session.presetId);
  return (
    <View style={styles.pill}>
      <Icon name={PRESET_ICONS[preset?.kind ?? 'custom']} size={16} color="primary" />
      <Text
        variant="subhead"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        ellipsizeMode="middle"
        style={styles.label}
      >
        {joinDetails([preset?.name, formatMinutes(session.plannedMin)])}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
