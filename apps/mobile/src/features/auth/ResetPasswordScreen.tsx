import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordRequestSchema } from '@longarc/core/api/account';
import { emailSchema } from '@longarc/core/api/auth';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/components/overlays/toasts';
import { requestPasswordReset, requestResetCode } from '@/data/api/accountRequests';
import { translate } from '@/i18n/translate';
import { getErrorMessage } from '@/services/errorMessage';
import { useAuthService, useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from './AuthFormScreen';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeLink } from './ResendCodeLink';

export function ResetPasswordScreen() {
  const { data: email } = emailSchema.safeParse(useLocalSearchParams().email);
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}

function ResetPasswordForm({ email }: { email: string }) {
  const auth = useAuthService();
  const { network } = useDependencies();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async (request) => {
      await requestPasswordReset(network, request);
      // The code is used up, so a failed sign-in is repeated on the Sign in screen and not here.
      await auth.signIn({ email, password: request.password }).catch(returnToSignIn);
    },
    { errorFields: { invalid_code: 'code' } },
  );

  async function resendCode() {
    setIsResending(true);
    form.clearErrors();
    try {
      await requestResetCode(network, { email });
      form.resetField('code');
      showToast(translate('auth.code.resent'));
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
    setIsResending(false);
  }

  return (
    <AuthFormScreen
      control={form.control}
      title={translate('auth.resetPassword.title')}
      description={translate('auth.resetPassword.description', { email })}
      submitLabel={translate('auth.resetPassword.submit')}
      onSubmit={submitForm}
      link={<ResendCodeLink isSending={isResending} onPress={resendCode} />}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
    </AuthFormScreen>
  );
}

function returnToSignIn() {
  router.dismissTo('/sign-in');
  showToast(translate('auth.resetPassword.saved'));
}
