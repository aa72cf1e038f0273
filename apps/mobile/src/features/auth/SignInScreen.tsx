import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@longarc/core/api/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useAuthService } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from './AuthFormScreen';
import { AuthLink } from './AuthLink';

export function SignInScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = useFormSubmit(form, useAuthService().signIn, {
    errorFields: { invalid_credentials: 'password' },
  });
  const getEmailParams = () => ({ email: form.getValues('email') });

  return (
    <AuthFormScreen
      control={form.control}
      title={translate('auth.signIn.title')}
      description={translate('auth.signIn.description')}
      submitLabel={translate('auth.signIn.submit')}
      onSubmit={submitForm}
      link={
        <AuthLink
          question={translate('auth.signIn.noAccount')}
          label={translate('auth.welcome.createAccount')}
          onPress={() => router.replace({ pathname: '/sign-up', params: getEmailParams() })}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={translate('auth.email')}
        {...EMAIL_INPUT_PROPS}
        textContentType="username"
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
        onPress={() => router.navigate({ pathname: '/forgot-password', params: getEmailParams() })}
        style={styles.forgotPassword}
      />
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -SPACE.sm, paddingHorizontal: SPACE.xs },
});
