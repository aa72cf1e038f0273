import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { TextInput } from '@/components/forms/TextInput';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { LifeAreaColorPicker } from '../lifeAreas/LifeAreaColorPicker';
import type { LifeAreaSelection } from './useLifeAreaSelection';

export function CustomLifeAreaSection({
  selection: { form, addOption },
}: {
  selection: LifeAreaSelection;
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'name' });
  const color = useController({ control: form.control, name: 'color' });
  const error = fieldState.error?.message;
  const submitForm = () => form.handleSubmit(addOption)();
  const label = translate('onboarding.lifeAreas.customName');
  return (
    <Section title={translate('onboarding.lifeAreas.custom')}>
      <ListGroup separatorInset={SPACE.lg}>
        <View style={error !== undefined && styles.invalidField}>
          <View style={styles.inputRow}>
            <TextInput
              aria-label={label}
              placeholder={label}
              ref={ref}
              value={value}
              onChangeText={onChange}
              enterKeyHint="done"
              onSubmitEditing={submitForm}
              style={styles.input}
            />
            <Button
              size="small"
              variant="plain"
              label={translate('common.actions.add')}
              onPress={submitForm}
            />
          </View>
          <FieldMessage error={error} />
        </View>
        <LifeAreaColorPicker value={color.field.value} onChange={color.field.onChange} />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  invalidField: { paddingBottom: SPACE.md },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minHeight: 52, paddingLeft: SPACE.lg },
});
