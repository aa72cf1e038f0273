import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { TONE_COLORS, type Tone } from './theme/themes';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from './theme/tokens';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => unknown }[];
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = 'alert-circle-outline',
  actions,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="subhead" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="subhead" color={foreground}>
          {message}
        </Text>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="subhead" weight="bold" color={foreground}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS.card,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
  },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
