import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/lists/ListRow';
import type { ReorderActions } from '@/components/lists/SortableListGroup';
import { SPACE } from '@/components/theme/tokens';
import type { SavedStartSummary } from '@/data/repositories/savedStarts';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useStartSession } from '@/queries/sessionStart';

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
  // Focus is under this screen already, and navigating would open it a second time.
  const startSession = useStartSession(() => router.dismissTo('/focus'));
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
        // A long press starts a drag. Without a handler, its release would count as a press.
        onLongPress={() => {}}
        style={styles.labels}
      />
      <IconButton
        variant="tonal"
        icon="play"
        label={translate('focus.startOnTask', { title: label })}
        onPress={() => startSession(setup)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  labels: { flex: 1, paddingRight: SPACE.sm },
});
