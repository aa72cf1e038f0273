import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordRequestSchema } from '@longarc/core/api/account';
import { useForm } from 'react-hook-form';

import { PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { showToast } from '@/components/overlays/toasts';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import { requestPasswordChange } from '@/data/api/accountRequests';
import { translate } from '@/i18n/translate';
import { useAccount } from '@/state/AccountContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from '../auth/AuthFormScreen';
import { NewPasswordField } from '../auth/NewPasswordField';

export function ChangePasswordScreen() {
  const { api } = useAccount();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(
    form,
    async (request) => {
      await requestPasswordChange(api, request);
      showToast(translate('settings.password.changed'));
      closeScreen();
    },
    { errorFields: { wrong_password: 'currentPassword' } },
  );

  return (
    <AuthFormScreen
      control={form.control}
      title={translate('settings.password.title')}
      description={translate('settings.password.description')}
      submitLabel={translate('settings.password.submit')}
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={translate('settings.password.current')}
        hint={translate('settings.password.forgottenHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
    </AuthFormScreen>
  );
}
