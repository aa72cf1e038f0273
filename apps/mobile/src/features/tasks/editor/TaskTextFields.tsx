import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { TextInput } from '@/components/forms/TextInput';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import type { TaskForm } from './useTaskForm';

export function TaskTextFields({ taskForm: { form, initialValues } }: { taskForm: TaskForm }) {
  const styles = useStyles();
  const { errors } = useFormState({ control: form.control });
  return (
    <View>
      <Card style={[styles.card, (errors.title ?? errors.notes) && styles.invalidCard]}>
        <Controller
          control={form.control}
          name="title"
          render={({ field: { ref, value, onChange } }) => (
            <TextInput
              ref={ref}
              variant="title"
              aria-label={translate('tasks.fields.title')}
              placeholder={translate('tasks.quickAdd.placeholder')}
              value={value}
              onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
              autoFocus={initialValues.title === ''}
              multiline
              scrollEnabled={false}
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              style={[styles.input, styles.title]}
            />
          )}
        />
        <FieldMessage error={errors.title?.message} />
        <Controller
          control={form.control}
          name="notes"
          render={({ field: { ref, value, onChange } }) => (
            <TextInput
              ref={ref}
              aria-label={translate('tasks.fields.notes')}
              placeholder={translate('tasks.editor.notesPlaceholder')}
              value={value}
              onChangeText={onChange}
              multiline
              style={[styles.input, styles.notes]}
            />
          )}
        />
      </Card>
      <FieldMessage error={errors.notes?.message} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 0, borderWidth: 1.5, borderColor: colors.surface },
  invalidCard: { borderColor: colors.error },
  input: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.lg },
  title: { paddingTop: SPACE.lg },
  notes: { maxHeight: 240, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
}));
