import { LIFE_AREA_COLORS } from '@longarc/core/rows/lifeArea';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { translate } from '@/i18n/translate';

const RING_SIZE = 40;
const SINGLE_ROW_WIDTH = LIFE_AREA_COLORS.length * MIN_TARGET_SIZE;

interface LifeAreaColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function LifeAreaColorPicker({ value, onChange }: LifeAreaColorPickerProps) {
  const { lifeAreaColors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const needsTwoRows = width > 0 && width < SINGLE_ROW_WIDTH;
  return (
    <View
      role="radiogroup"
      aria-label={translate('lifeAreas.color')}
      onLayout={onLayout}
      style={styles.grid}
    >
      {LIFE_AREA_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={translate(`lifeAreas.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => {
            playHaptic('selection');
            onChange(color);
          }}
          style={[styles.target, needsTwoRows && styles.wideTarget]}
        >
          <View style={[styles.ring, color === value && { borderColor: lifeAreaColors[color] }]}>
            <View style={[styles.swatch, { backgroundColor: lifeAreaColors[color] }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 3, paddingVertical: SPACE.sm },
  target: { flexGrow: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  wideTarget: { flexBasis: '24%' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.pill,
  },
  swatch: { flex: 1, borderRadius: CORNER_RADIUS.pill },
});
