import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';

import { TagsSheet } from './TagsSheet';
import { TaskFieldRow } from './TaskFieldRow';

export function TagsRow({
  tags,
  onChange,
}: {
  tags: string[];
  onChange: (tags: string[]) => void;
}) {
  const tagBadges = (
    <View style={styles.trailing}>
      <View style={styles.badges}>
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </View>
      <Icon name="chevron-forward" size={16} color="outline" />
    </View>
  );
  return (
    <TaskFieldRow
      field="tags"
      valueText={tags.join(', ')}
      trailing={tags.length > 0 ? tagBadges : undefined}
      renderPicker={(closePicker) => (
        <TagsSheet tags={tags} onChange={onChange} onClose={closePicker} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -2 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
});
