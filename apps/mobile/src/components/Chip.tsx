import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyleHook } from './theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** With the role `radio` or `checkbox`, this is also the checked state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A life area's colour name. */
  dotColor?: string | null;
  isOnCard?: boolean;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  dotColor,
  isOnCard,
  role = 'button',
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isOnCard && styles.chipOnCard, isSelected && styles.selectedChip]}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="subhead"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row that scrolls sideways under the screen's margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { maxWidth: 260, paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.surface,
  },
  chipOnCard: { backgroundColor: colors.fill },
  selectedChip: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
