import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@longarc/core/api/auth';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useAuthService } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthLink } from './AuthLink';

export function SignInScreen() {
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, useAuthService().signIn);

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={translate('auth.signIn.submit')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
          <AuthLink
            question={translate('auth.signIn.noAccount')}
            label={translate('auth.welcome.createAccount')}
            onPress={() => router.replace('/sign-up')}
          />
        </>
      }
    >
      <PageTitle
        title={translate('auth.signIn.title')}
        description={translate('auth.signIn.description')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={translate('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={translate('auth.password')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="plain"
        size="small"
        label={translate('auth.signIn.forgotPassword')}
        onPress={() =>
          router.navigate({
            pathname: '/forgot-password',
            params: { email: form.getValues('email') },
          })
        }
        style={styles.forgotPassword}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -SPACE.sm, paddingHorizontal: SPACE.xs },
});
