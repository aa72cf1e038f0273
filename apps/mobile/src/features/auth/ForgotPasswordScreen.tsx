import { zodResolver } from '@hookform/resolvers/zod';
import { resetCodeRequestSchema, type ResetCodeRequest } from '@longarc/core/api/account';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EMAIL_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { requestResetCode } from '@/data/api/accountRequests';
import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from './AuthFormScreen';
import { AuthLink } from './AuthLink';

export function ForgotPasswordScreen() {
  const { network } = useDependencies();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ resolver: zodResolver(resetCodeRequestSchema), defaultValues: { email } });
  const submitForm = useFormSubmit(
    form,
    async (request) => {
      await requestResetCode(network, request);
      openResetScreen(request);
    },
    { isRepeatable: true },
  );

  return (
    <AuthFormScreen
      control={form.control}
      title={translate('auth.forgotPassword.title')}
      description={translate('auth.forgotPassword.description')}
      submitLabel={translate('auth.forgotPassword.submit')}
      onSubmit={submitForm}
      link={
        <AuthLink
          question={translate('auth.forgotPassword.hasCode')}
          label={translate('auth.forgotPassword.enterCode')}
          onPress={form.handleSubmit(openResetScreen)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={translate('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </AuthFormScreen>
  );
}

function openResetScreen({ email }: ResetCodeRequest) {
  router.navigate({ pathname: '/reset-password', params: { email } });
}
