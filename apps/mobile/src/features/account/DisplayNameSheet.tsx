import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@longarc/core/rows/profile';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { useFormSubmit } from '@/state/useFormSubmit';

const formSchema = profileSchema.pick({ displayName: true });

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile({ hasInlineError: true });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const { isDirty } = form.formState;
  const submitForm = useFormSubmit(form, async (values) => {
    if (isDirty) await updateProfile.mutateAsync(values);
    onClose();
  });

  return (
    <Sheet
      title={translate('settings.profile.nameTitle')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={translate('settings.profile.name')}
        hint={translate('settings.profile.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} onPress={submitForm} />
    </Sheet>
  );
}
