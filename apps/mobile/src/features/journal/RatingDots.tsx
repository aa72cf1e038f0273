import type { RatingField } from '@longarc/core/review/journal';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';

import { formatRating } from './journalText';

export const RATING_COLORS = { energy: 'highlight', progress: 'primary' } as const;

const LEVELS = [1, 2, 3, 4, 5];

export function RatingDots({ field, rating }: { field: RatingField; rating: number }) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={formatRating(field, rating)} style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {translate(`journal.ratings.${field}`)}
      </Text>
      {LEVELS.map((level) => (
        <View
          key={level}
          style={[
            styles.dot,
            { backgroundColor: colors[level <= rating ? RATING_COLORS[field] : 'separator'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { marginRight: 4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
