import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { FormTextField } from '@/components/forms/TextField';
import { translate } from '@/i18n/translate';

import { toNewTaskParams } from '../editor/newTaskParams';
import { QuickAddChips } from './QuickAddChips';
import { useQuickAddForm, type TaskDefaults } from './useQuickAddForm';
import { ButtonPair } from '../../focus/ButtonPair';

interface QuickAddFormProps {
  defaults: TaskDefaults;
  onHasTextChange: (hasText: boolean) => void;
  onClose: () => void;
}

export function QuickAddForm({ defaults, onHasTextChange, onClose }: QuickAddFormProps) {
  const quickAdd = useQuickAddForm(defaults);
  const { form, text, tokens, confirmation, submitForm } = quickAdd;
  const syntaxHint = quickAdd.isShared ? 'tasks.quickAdd.sharedHint' : 'tasks.quickAdd.hint';
  const hasText = text.trim() !== '';
  useEffect(() => onHasTextChange(hasText), [hasText, onHasTextChange]);

  function openEditor() {
    onClose();
    router.navigate({ pathname: '/task/new', params: toNewTaskParams(quickAdd.taskValues) });
  }

  return (
    <>
      {confirmation !== null && (
        <View style={styles.confirmation}>
          <Badge icon="checkmark-circle" label={confirmation} />
        </View>
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={translate('tasks.quickAdd.fieldLabel')}
        placeholder={translate('tasks.quickAdd.placeholder')}
        hint={translate(tokens.length > 0 ? 'tasks.quickAdd.chipHint' : syntaxHint)}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <QuickAddChips quickAdd={quickAdd} />
      <FormError control={form.control} />
      <ButtonPair>
        <Button
          variant="secondary"
          label={translate('tasks.quickAdd.moreDetails')}
          onPress={openEditor}
        />
        <Button label={translate('tasks.quickAdd.submit')} onPress={submitForm} />
      </ButtonPair>
    </>
  );
}

const styles = StyleSheet.create({ confirmation: { flexDirection: 'row' } });
