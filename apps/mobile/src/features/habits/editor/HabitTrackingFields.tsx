import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { FormTextField } from '@/components/forms/TextField';
import { Section } from '@/components/lists/Section';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import type { HabitForm } from './habitFormSchema';
import { HabitKindPicker } from './HabitKindPicker';

const TYPE_OPTIONS = (['check', 'numeric'] as const).map((value) => ({
  value,
  label: translate(`habits.form.types.${value}`),
}));

/** Kind and type can be chosen only while `isNew`, because a change would reinterpret every log. */
export function HabitTrackingFields({ form, isNew }: { form: HabitForm; isNew: boolean }) {
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: type } = useController({ control, name: 'type' });
  const healthMetric = useWatch({ control, name: 'healthMetric' });

  if (!isNew && type.value === 'check') return null;
  return (
    <>
      {isNew && <HabitKindPicker value={kind.value} onChange={kind.onChange} />}
      <Section title={translate('habits.form.type')}>
        <View style={styles.fields}>
          {isNew && (
            <SegmentedControl
              label={translate('habits.form.type')}
              options={TYPE_OPTIONS}
              selectedValue={type.value}
              onSelect={type.onChange}
            />
          )}
          {type.value === 'numeric' && (
            <>
              <FormTextField
                control={control}
                name="target"
                label={translate(`habits.form.target.${kind.value}`)}
                inputMode="decimal"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('unit')}
              />
              <FormTextField
                control={control}
                name="unit"
                label={translate('habits.form.unit')}
                placeholder={translate('habits.form.unitExample')}
                autoCapitalize="none"
                enterKeyHint="done"
                readOnly={healthMetric !== null}
              />
            </>
          )}
        </View>
        <FieldMessage hint={translate(`habits.form.hints.${kind.value}.${type.value}`)} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
});
