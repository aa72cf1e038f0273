import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { ListRow } from '@/components/lists/ListRow';
import type { ReorderActions } from '@/components/lists/SortableListGroup';
import { SPACE } from '@/components/theme/tokens';
import type { SavedStartSummary } from '@/data/repositories/savedStarts';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';

import { PlayButton } from '../focus/PlayButton';

interface SavedStartListItemProps {
  savedStart: SavedStartSummary;
  reorderActions: ReorderActions;
  onEdit: () => void;
}

export function SavedStartListItem({
  savedStart,
  reorderActions,
  onEdit,
}: SavedStartListItemProps) {
  const { label, color, presetName, taskTitle, goalTitle, setup } = savedStart;
  return (
    <View style={styles.row}>
      <ListRow
        {...reorderActions}
        leading={<ColorDot color={color} size={10} />}
        title={label}
        subtitle={joinDetails([
          presetName,
          formatMinutes(setup.plannedMin),
          taskTitle ?? goalTitle,
        ])}
        trailing={null}
        onPress={onEdit}
        style={styles.labels}
      />
      <PlayButton title={label} selection={setup} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  labels: { flex: 1, paddingRight: SPACE.sm },
});
