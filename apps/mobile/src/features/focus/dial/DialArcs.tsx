import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Arc } from '@/components/progress/Arc';
import { useLifeAreaColor, useTheme } from '@/components/theme/ThemeProvider';

export interface DialProgress {
  /** The elapsed share of the planned length. The part above 1 is overtime. */
  fraction?: number;
  isPaused?: boolean;
  /** The progress of the goal without and with this session, and its life area's colour name. */
  goal?: { earlierFraction: number; fraction: number; color: string | null } | null;
}

/** The two arcs: this session inside, and the goal outside with its gain in amber. */
export function DialArcs({
  diameter,
  fraction = 0,
  isPaused,
  goal,
}: DialProgress & { diameter: number }) {
  const { colors } = useTheme();
  const goalTint = useLifeAreaColor(goal?.color);
  const center = diameter / 2;
  const outerArc = { center, radius: diameter * 0.49, strokeWidth: diameter * 0.018 };
  const innerArc = { center, radius: diameter * 0.42, strokeWidth: diameter * 0.044 };

  return (
    <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill} aria-hidden>
      <Arc
        {...outerArc}
        fraction={goal && goal.fraction > goal.earlierFraction ? goal.fraction : 0}
        tint={colors.highlight}
        trackColor={colors.fill}
      />
      <Arc {...outerArc} fraction={goal?.earlierFraction ?? 0} tint={goalTint} />
      <Arc
        {...innerArc}
        fraction={fraction}
        tint={isPaused ? colors.outline : undefined}
        trackColor={colors.fill}
      />
      {fraction > 1 && <Arc {...innerArc} fraction={fraction - 1} tint={colors.highlight} />}
    </Svg>
  );
}
