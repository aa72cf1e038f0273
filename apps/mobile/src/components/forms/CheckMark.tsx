import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '../Icon';
import { useCheckSpringStyle } from './useCheckSpringStyle';

const SIZE = 24;
const BORDER_WIDTH = 2;

interface CheckMarkProps {
  isChecked: boolean;
  tint: string;
  shape?: 'circle' | 'square';
}

/** The drawing of a checkbox. The pressable around it carries the role and the state. */
export function CheckMark({ isChecked, tint, shape = 'circle' }: CheckMarkProps) {
  const borderRadius = shape === 'circle' ? SIZE / 2 : 7;
  const fillStyle = useCheckSpringStyle(isChecked);

  return (
    <View style={[styles.outline, { borderRadius, borderColor: tint }]}>
      <Animated.View style={[styles.fill, { borderRadius, backgroundColor: tint }, fillStyle]}>
        <Icon name="checkmark" size={17} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { width: SIZE, height: SIZE, borderWidth: BORDER_WIDTH },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: -BORDER_WIDTH },
});
