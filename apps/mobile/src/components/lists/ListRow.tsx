import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { ColorDot } from '../ColorDot';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { SPACE } from '../theme/tokens';
import { Touchable, type TouchableProps } from '../Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  /** A life area's colour name, shown as a dot before `value`. */
  valueDotColor?: string | null;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = titleColor ?? 'textSecondary',
  leading,
  value,
  valueDotColor,
  trailing,
  style,
  ...props
}: ListRowProps) {
  const lineCount = useScaledLineCount();
  // Large text leaves no room for the value beside the title.
  const isValueStacked = lineCount > 1;
  const valueView = value !== undefined && (
    <View style={styles.value}>
      {valueDotColor !== undefined && <ColorDot color={valueDotColor} />}
      <Text color="textSecondary" numberOfLines={lineCount} style={styles.valueText}>
        {value}
      </Text>
    </View>
  );
  const content = (
    <>
      {(leading ?? icon) && (
        <View style={styles.leading}>
          {leading ?? (icon && <Icon name={icon} size={22} color={iconColor} />)}
        </View>
      )}
      <View style={[styles.labels, valueView && !isValueStacked && styles.labelsBesideValue]}>
        <Text color={titleColor} numberOfLines={2 * lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isValueStacked && valueView}
      </View>
      {!isValueStacked && valueView}
      {trailing}
      {trailing === undefined && props.onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={16} color="outline" />
        </View>
      )}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...props}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  leading: { minWidth: 24, alignItems: 'center' },
  labels: { flexShrink: 1, gap: 1, marginRight: 'auto' },
  labelsBesideValue: { flexShrink: 0, maxWidth: '58%' },
  value: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  valueText: { flexShrink: 1, fontSize: 15 },
  chevron: { marginLeft: -6, marginRight: -2 },
});
