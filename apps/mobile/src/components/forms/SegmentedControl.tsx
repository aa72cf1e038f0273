import { View } from 'react-native';

import { playHaptic } from '../haptics';
import { Text } from '../Text';
import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `tab` switches between views, and `radio` sets a value. */
  optionRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  optionRole = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            {...(optionRole === 'tab'
              ? { 'aria-selected': isSelected }
              : { 'aria-checked': isSelected })}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="subhead"
                weight={isSelected ? 'bold' : 'semibold'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: isDark ? colors.surface : colors.fill,
  },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: SPACE.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.control - SPACE.xs,
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.primaryContainer : colors.surface,
    boxShadow: '0 1px 3px #10211F24',
  },
}));
