import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/colors';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';

import { DialArcs, type DialProgress } from './DialArcs';

const HEIGHT_RANGES = {
  compact: { minHeight: 80, maxHeight: 270 },
  large: { minHeight: 200, maxHeight: 320 },
};

/** In less height the dial shows only its digits, so that the controls below it stay in view. */
const MIN_ARC_DIAMETER = 150;
const FONT_SIZE_WITHOUT_ARCS = 52;

interface TimerDialProps extends DialProgress {
  size: keyof typeof HEIGHT_RANGES;
  digits: string;
  digitColor?: ColorName;
  caption: string;
  /** Makes the digits a button. */
  editAction?: { label: string; onPress: () => void };
}

/** The timer inside its arcs. It grows into the height that the rest of the screen leaves. */
export function TimerDial({
  size,
  digits,
  digitColor,
  caption,
  editAction,
  ...progress
}: TimerDialProps) {
  const [measuredDiameter, setMeasuredDiameter] = useState(0);
  const diameter = measuredDiameter || HEIGHT_RANGES[size].minHeight;
  const showsArcs = diameter >= MIN_ARC_DIAMETER;
  const fontSize = showsArcs
    ? diameter * Math.min(0.22, 1.25 / digits.length)
    : FONT_SIZE_WITHOUT_ARCS;

  const labels = (
    <>
      <Text
        role="timer"
        variant="timer"
        color={digitColor}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1, letterSpacing: fontSize * -0.03 }}
      >
        {digits}
      </Text>
      <View style={styles.caption}>
        <Text variant="subhead" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
        {editAction && <Icon name="pencil" size={14} color="primary" />}
      </View>
    </>
  );

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setMeasuredDiameter(Math.min(layout.width, layout.height))
      }
      style={[styles.container, HEIGHT_RANGES[size], measuredDiameter === 0 && styles.unmeasured]}
    >
      <View style={[styles.dial, showsArcs && { width: diameter, height: diameter }]}>
        {showsArcs && <DialArcs diameter={diameter} {...progress} />}
        {editAction ? (
          <Touchable
            aria-label={editAction.label}
            onPress={editAction.onPress}
            style={styles.labels}
          >
            {labels}
          </Touchable>
        ) : (
          labels
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The dial takes free height before any sibling that also grows.
  container: { flexGrow: 100, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  labels: { alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
