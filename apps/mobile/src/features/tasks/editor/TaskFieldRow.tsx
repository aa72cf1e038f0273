import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { TASK_FIELD_ICONS } from '../taskFieldIcons';

interface TaskFieldRowProps extends Pick<ListRowProps, 'valueDotColor' | 'trailing'> {
  field: keyof typeof TASK_FIELD_ICONS;
  /** Read by screen readers, and shown unless `trailing` replaces it. */
  valueText: string | null | undefined;
  error?: string;
  hint?: string;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A row that shows one field's value, and opens its picker when pressed. */
export function TaskFieldRow({
  field,
  valueText,
  error,
  hint,
  renderPicker,
  ...rowProps
}: TaskFieldRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = translate(`tasks.fields.${field}`);
  const value = valueText || translate('common.none');
  return (
    <>
      <ListRow
        {...rowProps}
        aria-label={`${title}, ${value}`}
        icon={TASK_FIELD_ICONS[field]}
        title={title}
        value={rowProps.trailing ? undefined : value}
        onPress={() => setIsPickerOpen(true)}
      />
      {Boolean(error ?? hint) && (
        <View style={styles.message}>
          <FieldMessage error={error} hint={hint} />
        </View>
      )}
      {isPickerOpen && renderPicker(() => setIsPickerOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACE.md, marginBottom: SPACE.md, marginLeft: 36 },
});
