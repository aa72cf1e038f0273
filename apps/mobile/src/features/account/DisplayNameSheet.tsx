import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@longarc/core/rows/profile';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useProfile, useUpdateProfile } from '@/queries/profile';

const formSchema = profileSchema.pick({ displayName: true });

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit((values) => {
    if (isDirty) updateProfile.mutate(values, { onSuccess: onClose });
    else onClose();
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
      <Button
        label={translate('common.actions.save')}
        isBusy={updateProfile.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
