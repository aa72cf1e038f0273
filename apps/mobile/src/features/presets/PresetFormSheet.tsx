import { zodResolver } from '@hookform/resolvers/zod';
import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import { presetSchema, type Preset } from '@longarc/core/rows/preset';
import { parseDurationMin } from '@longarc/core/text/duration';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { createDurationTextSchema } from '@/components/forms/durationTextSchema';
import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useCreatePreset, useUpdatePreset } from '@/queries/presets';
import { useFormSubmit } from '@/state/useFormSubmit';

import { DeletePresetButton } from './DeletePresetButton';
import { SUGGESTED_LENGTHS_MIN } from './presetOptions';

const formSchema = z.object({
  name: presetSchema.shape.name,
  durationMin: createDurationTextSchema(presetSchema.shape.durationMin),
});

/** Edits `preset`, or creates one when it is null. */
export function PresetFormSheet({
  preset,
  onClose,
}: {
  preset: Preset | null;
  onClose: () => void;
}) {
  const createPreset = useCreatePreset();
  const updatePreset = useUpdatePreset();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: preset?.name ?? '', durationMin: String(preset?.durationMin ?? 25) },
  });
  const { control } = form;
  const { dirtyFields, isDirty } = form.formState;
  const typedMin = parseDurationMin(useWatch({ control, name: 'durationMin' }));
  const builtInValues =
    preset?.builtIn && BUILT_IN_PRESETS.find(({ kind }) => kind === preset.kind);

  const submitForm = useFormSubmit(form, async (values) => {
    if (preset)
      await updatePreset.mutateAsync({
        id: preset.id,
        patch: pickDirtyValues(values, dirtyFields),
      });
    else await createPreset.mutateAsync(values);
    onClose();
  });

  function setFieldValue(name: 'name' | 'durationMin', value: string | number) {
    form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      title={translate(preset ? 'presets.edit' : 'presets.new')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('presets.name')}
        autoFocus={!preset}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('durationMin')}
      />
      <FormTextField
        control={control}
        name="durationMin"
        label={translate('presets.length')}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ChipRow>
        {SUGGESTED_LENGTHS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutes === typedMin}
            onPress={() => setFieldValue('durationMin', minutes)}
          />
        ))}
      </ChipRow>
      <SubmitButton control={control} onPress={submitForm} />
      {builtInValues && (
        <Button
          variant="plain"
          size="small"
          icon="refresh"
          label={translate('presets.reset', {
            name: builtInValues.name,
            length: formatMinutes(builtInValues.durationMin),
          })}
          onPress={() => {
            setFieldValue('name', builtInValues.name);
            setFieldValue('durationMin', builtInValues.durationMin);
          }}
        />
      )}
      {preset && !preset.builtIn && <DeletePresetButton preset={preset} onDelete={onClose} />}
    </Sheet>
  );
}
