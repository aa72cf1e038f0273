import { StyleSheet, View } from 'react-native';

import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { TONE_COLORS, type Tone } from './theme/themes';
import { CORNER_RADIUS, SPACE } from './theme/tokens';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { colors } = useTheme();
  const lineCount = useScaledLineCount();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="small"
        weight="bold"
        color={foreground}
        numberOfLines={lineCount}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: CORNER_RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
