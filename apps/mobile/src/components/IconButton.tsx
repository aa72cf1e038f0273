import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyleHook } from './theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = { surface: 'text', tonal: 'primary', plain: 'textSecondary' } as const;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={variant === 'tonal' ? 17 : 21} color={ICON_COLORS[variant]} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  badge: {
    position: 'absolute',
    top: -1,
    right: -1,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.error,
  },
}));
