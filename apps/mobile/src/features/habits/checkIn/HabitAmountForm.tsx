import { zodResolver } from '@hookform/resolvers/zod';
import { requiresNumberEntry } from '@longarc/core/habits/checkIn';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { habitLogSchema } from '@longarc/core/rows/habitLog';
import { parseTypedNumber } from '@longarc/core/text/decimal';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextInput } from '@/components/forms/TextInput';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { formatHabitAmount } from '@/i18n/habitText';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useEditHabitDay } from '@/queries/habitLogs';
import { useFormSubmit } from '@/state/useFormSubmit';

import { createNumberTextSchema } from '../numberTextSchema';

const amountFormSchema = z.object({ amount: createNumberTextSchema(habitLogSchema.shape.value) });

interface HabitAmountFormProps {
  day: HabitDay;
  onEdit: () => void;
  onSaved: () => void;
}

export function HabitAmountForm({ day, onEdit, onSaved }: HabitAmountFormProps) {
  const { mutateAsync: editDay } = useEditHabitDay(day, { hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amount: formatNumber(day.value) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const isFromHealth = day.source === 'health';
  const followsHealth = isFromHealth || (day.source === null && day.habit.healthMetric !== null);
  // Saving the untouched number as a manual one would freeze it for the rest of the day.
  const isUnchangedHealthValue = followsHealth && !fieldState.isDirty;
  const stepSize = day.target >= 1_000 ? 100 : 1;
  const label = translate('habits.day.amount');

  const submitForm = useFormSubmit(form, async ({ amount }) => {
    if (!isUnchangedHealthValue) await editDay({ type: 'setValue', value: amount });
    onSaved();
  });

  function changeAmount(text: string) {
    field.onChange(text);
    onEdit();
  }

  function addToAmount(step: number) {
    changeAmount(formatNumber(Math.max(0, (parseTypedNumber(field.value) ?? 0) + step)));
  }

  return (
    <>
      <FieldFrame
        error={fieldState.error?.message}
        hint={followsHealth ? translate('habits.day.healthHint') : undefined}
      >
        <IconButton
          variant="tonal"
          icon="remove"
          label={translate('common.decrease', { label })}
          onPress={() => addToAmount(-stepSize)}
          style={styles.stepButton}
        />
        <View style={styles.amount}>
          <TextInput
            aria-label={label}
            variant="display"
            value={field.value}
            onChangeText={changeAmount}
            inputMode="decimal"
            enterKeyHint="done"
            autoFocus={requiresNumberEntry(day) && !isFromHealth}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            onSubmitEditing={submitForm}
            style={styles.input}
          />
          <Text variant="subhead" color="textSecondary" align="center" numberOfLines={2}>
            {translate(`habits.day.targetHint.${day.habit.kind}`, {
              amount: formatHabitAmount(day.target, day.habit.unit),
            })}
          </Text>
        </View>
        <IconButton
          variant="tonal"
          icon="add"
          label={translate('common.increase', { label })}
          onPress={() => addToAmount(stepSize)}
          style={styles.stepButton}
        />
      </FieldFrame>
      <SubmitButton control={form.control} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { marginHorizontal: SPACE.md },
  amount: { flex: 1, paddingVertical: SPACE.lg },
  input: { textAlign: 'center' },
});
