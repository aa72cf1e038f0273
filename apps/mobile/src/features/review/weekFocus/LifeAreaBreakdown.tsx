import type { LifeAreaFocus } from '@longarc/core/review/weekFocus';
import { View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';
import { formatMinutes, formatPercent } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

export function LifeAreaBreakdown({ lifeAreas }: { lifeAreas: LifeAreaFocus[] }) {
  const styles = useStyles();
  const lineCount = useScaledLineCount();
  return lifeAreas.map((part) => (
    <View key={part.lifeArea?.id ?? 'none'} accessible style={styles.row}>
      <ColorDot color={part.lifeArea?.color ?? null} size={10} />
      <Text numberOfLines={lineCount} style={[styles.text, styles.name]}>
        {getLifeAreaLabel(part)}
      </Text>
      <Text weight="semibold" style={styles.text}>
        {formatMinutes(part.minutes)}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" style={styles.percent}>
        {formatPercent(part.percent)}
      </Text>
    </View>
  ));
}

export function getLifeAreaLabel({ lifeArea }: LifeAreaFocus): string {
  return lifeArea?.name ?? translate('review.focus.noLifeArea');
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  text: { fontSize: 15 },
  name: { flex: 1 },
  percent: { minWidth: 34 },
}));
