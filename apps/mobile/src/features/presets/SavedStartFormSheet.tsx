import { zodResolver } from '@hookform/resolvers/zod';
import { savedStartSchema } from '@longarc/core/rows/savedStart';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import type { SessionLinks } from '@/data/repositories/sessionLinks';
import { translate } from '@/i18n/translate';
import { usePresets } from '@/queries/presets';
import { useFormSubmit } from '@/state/useFormSubmit';

import { SessionLinkFields } from '../focus/SessionLinkFields';
import { PresetPicker } from './PresetPicker';

const formSchema = savedStartSchema
  .pick({ label: true, presetId: true })
  .extend({ links: z.custom<SessionLinks>() });

type FormValues = z.output<typeof formSchema>;

interface SavedStartFormSheetProps {
  title: string;
  defaultValues: FormValues;
  onSave: (values: FormValues, changedValues: Partial<FormValues>) => Promise<unknown>;
  onClose: () => void;
  /** Shown under the Save button. */
  children?: ReactNode;
}

export function SavedStartFormSheet({
  title,
  defaultValues,
  onSave,
  onClose,
  children,
}: SavedStartFormSheetProps) {
  const { data: presets = [] } = usePresets();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const { control } = form;
  const { dirtyFields, isDirty } = form.formState;
  const presetField = useController({ control, name: 'presetId' }).field;
  const linksField = useController({ control, name: 'links' }).field;
  const submitForm = useFormSubmit(form, async (values) => {
    await onSave(values, pickDirtyValues(values, dirtyFields));
    onClose();
  });

  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={translate('presets.savedStarts.label')}
        enterKeyHint="done"
      />
      <PresetPicker
        presets={presets}
        selectedId={presetField.value}
        onSelect={presetField.onChange}
      />
      <SessionLinkFields links={linksField.value} onChange={linksField.onChange} />
      <SubmitButton control={control} onPress={submitForm} />
      {children}
    </Sheet>
  );
}
