import type { Habit } from '@longarc/core/rows/habit';
import { StyleSheet, View } from 'react-native';

import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

const KINDS = [
  { kind: 'build', icon: 'trending-up' },
  { kind: 'reduce', icon: 'trending-down' },
] as const;

interface HabitKindPickerProps {
  value: Habit['kind'];
  onChange: (kind: Habit['kind']) => void;
}

export function HabitKindPicker({ value, onChange }: HabitKindPickerProps) {
  return (
    <View role="radiogroup" aria-label={translate('habits.form.kind')} style={styles.row}>
      {KINDS.map(({ kind, icon }) => (
        <ChoiceTile
          key={kind}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
          style={styles.tile}
        >
          <View style={styles.heading}>
            <Icon name={icon} color={kind === value ? 'primary' : 'textSecondary'} />
            <Text weight="bold" color={kind === value ? 'primary' : 'text'}>
              {translate(`habits.kinds.${kind}`)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {translate(`habits.form.kindHints.${kind}`)}
          </Text>
        </ChoiceTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  tile: { flex: 1, gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
