import { zodResolver } from '@hookform/resolvers/zod';
import { confirmEmailRequestSchema } from '@longarc/core/api/account';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import { showToast } from '@/components/overlays/toasts';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useRequestVerificationCode } from '@/queries/emailVerification';
import { useProfile } from '@/queries/profile';
import { confirmEmail } from '@/services/auth/confirmEmail';
import { getErrorMessage } from '@/services/errorMessage';
import { useAccount } from '@/state/AccountContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { CodeField } from '../auth/CodeField';
import { ResendCodeLink } from '../auth/ResendCodeLink';

const DESCRIPTION_KEYS = {
  idle: 'auth.confirmEmail.sending',
  pending: 'auth.confirmEmail.sending',
  success: 'auth.confirmEmail.sent',
  error: 'auth.confirmEmail.notSent',
} as const;

/** Mails a code when it opens, and confirms the address with it. */
export function ConfirmEmailSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const { email } = useProfile();
  const { mutate: requestCode, status, error } = useRequestVerificationCode();
  const form = useForm({
    resolver: zodResolver(confirmEmailRequestSchema),
    defaultValues: { code: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async ({ code }) => {
      await confirmEmail(account, code);
      showToast(translate('auth.confirmEmail.confirmed'));
      onClose();
    },
    { errorFields: { invalid_code: 'code', code_expired: 'code' } },
  );
  useEffect(() => requestCode(), [requestCode]);

  function resendCode() {
    form.reset();
    requestCode(undefined, { onSuccess: () => showToast(translate('auth.code.resent')) });
  }

  return (
    <Sheet title={translate('auth.confirmEmail.title')} onClose={onClose}>
      <SheetDescription>{translate(DESCRIPTION_KEYS[status], { email })}</SheetDescription>
      <CodeField control={form.control} name="code" onComplete={submitForm} />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <FormError control={form.control} />
      <View style={styles.buttons}>
        <Button
          label={translate('auth.confirmEmail.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <ResendCodeLink isSending={status === 'pending'} onPress={resendCode} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.xs, marginTop: SPACE.xs },
});
