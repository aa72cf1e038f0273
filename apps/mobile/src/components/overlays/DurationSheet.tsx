import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { createDurationTextSchema } from '../forms/durationTextSchema';
import { FormTextField } from '../forms/TextField';
import { Sheet } from './Sheet';

interface DurationSheetProps {
  title: string;
  valueMin: number | null;
  suggestionsMin: number[];
  /** The row field's own schema, which states the limits. */
  minutesSchema: z.ZodType<number, number>;
  onSelect: (minutes: number) => void;
  /** Adds a "None" choice. */
  onClear?: () => void;
  onClose: () => void;
}

export function DurationSheet({
  title,
  valueMin,
  suggestionsMin,
  minutesSchema,
  onSelect,
  onClear,
  onClose,
}: DurationSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ duration: createDurationTextSchema(minutesSchema) })),
    defaultValues: { duration: valueMin === null ? '' : String(valueMin) },
  });

  function selectMinutes(minutes: number | null) {
    onClose();
    if (minutes === null) onClear?.();
    else onSelect(minutes);
  }
  const submitForm = handleSubmit(({ duration }) => selectMinutes(duration));

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {suggestionsMin.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutes === valueMin}
            onPress={() => selectMinutes(minutes)}
          />
        ))}
        {onClear && <Chip label={translate('common.none')} onPress={() => selectMinutes(null)} />}
      </ChipGroup>
      <FormTextField
        control={control}
        name="duration"
        label={translate('common.duration.fieldLabel')}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={translate('common.actions.done')} onPress={submitForm} />
    </Sheet>
  );
}
