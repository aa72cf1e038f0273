import { zodResolver } from '@hookform/resolvers/zod';
import { resetCodeRequestSchema, type ResetCodeRequest } from '@longarc/core/api/account';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { requestResetCode } from '@/data/api/accountRequests';
import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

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
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={translate('auth.forgotPassword.submit')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
          <AuthLink
            question={translate('auth.forgotPassword.hasCode')}
            label={translate('auth.forgotPassword.enterCode')}
            onPress={form.handleSubmit(openResetScreen)}
          />
        </>
      }
    >
      <PageTitle
        title={translate('auth.forgotPassword.title')}
        description={translate('auth.forgotPassword.description')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={translate('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}

function openResetScreen({ email }: ResetCodeRequest) {
  router.navigate({ pathname: '/reset-password', params: { email } });
}
