import { getEntryExcerpt } from '@longarc/core/review/journal';
import type { JournalEntry } from '@longarc/core/rows/journalEntry';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { createDeleteAction, getAccessibilityActionProps } from '@/components/lists/rowActions';
import { SwipeableRow } from '@/components/lists/SwipeableRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { formatEntryDate } from './journalText';
import { RatingDots } from './RatingDots';

interface JournalEntryCardProps {
  entry: JournalEntry;
  searchTerm: string;
  onDelete: (id: string) => void;
}

export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
  searchTerm,
  onDelete,
}: JournalEntryCardProps) {
  const { today } = useToday();
  const { energy, progress } = entry;
  const excerpt = getEntryExcerpt(entry.text, searchTerm);
  const swipeActions = [createDeleteAction(() => onDelete(entry.id))];
  return (
    <Card style={styles.card}>
      <SwipeableRow itemId={entry.id} trailingActions={swipeActions}>
        <Touchable
          {...getAccessibilityActionProps(swipeActions)}
          onPress={() => router.navigate(`/journal/${entry.id}`)}
          style={styles.content}
        >
          <View style={styles.header}>
            <Text variant="headline">{formatEntryDate(entry, today)}</Text>
            {entry.type === 'weekly' && <Badge label={translate('journal.weeklyBadge')} />}
          </View>
          {excerpt !== '' && (
            <Text numberOfLines={4} style={styles.excerpt}>
              {excerpt}
            </Text>
          )}
          {(energy !== null || progress !== null) && (
            <View style={styles.ratings}>
              {energy !== null && <RatingDots field="energy" rating={energy} />}
              {progress !== null && <RatingDots field="progress" rating={progress} />}
            </View>
          )}
        </Touchable>
      </SwipeableRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md, padding: 0, overflow: 'hidden' },
  content: { gap: 6, padding: SPACE.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  excerpt: { fontSize: 15 },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, marginTop: SPACE.xs },
});
