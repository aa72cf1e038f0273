import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_MINIMUM_AGE, getMinimumAge } from '@longarc/core/accounts/minimumAge';
import { signUpRequestSchema } from '@longarc/core/api/auth';
import { getLocales } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import { Controller, useController, useForm } from 'react-hook-form';

import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { translate } from '@/i18n/translate';
import { useAuthService, useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from './AuthFormScreen';
import { AgeCheckbox } from './AgeCheckbox';
import { AuthLink } from './AuthLink';
import { CountryField } from './CountryField';

export function SignUpScreen() {
  const { clock } = useDependencies();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: {
      email,
      password: '',
      country: getLocales()[0].regionCode ?? '',
      ageConfirmed: false,
      confirmedAge: DEFAULT_MINIMUM_AGE,
      timezone: clock.getTimeZone(),
    },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, useAuthService().signUp, {
    errorFields: { email_taken: 'email' },
  });
  const country = useController({ control, name: 'country' });
  const minimumAge = getMinimumAge(country.field.value);

  function selectCountry(countryCode: string) {
    country.field.onChange(countryCode);
    form.resetField('confirmedAge');
  }

  return (
    <AuthFormScreen
      control={control}
      title={translate('auth.signUp.title')}
      description={translate('auth.signUp.description')}
      submitLabel={translate('auth.signUp.submit')}
      onSubmit={submitForm}
      link={
        <AuthLink
          question={translate('auth.signUp.hasAccount')}
          label={translate('auth.signIn.submit')}
          onPress={() =>
            router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } })
          }
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={translate('auth.email')}
        {...EMAIL_INPUT_PROPS}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={translate('auth.signUp.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <CountryField
        countryCode={country.field.value}
        error={country.fieldState.error?.message}
        onChange={selectCountry}
      />
      <Controller
        control={control}
        name="ageConfirmed"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <AgeCheckbox
            ref={ref}
            age={DEFAULT_MINIMUM_AGE}
            isChecked={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        )}
      />
      {minimumAge > DEFAULT_MINIMUM_AGE && (
        <Controller
          control={control}
          name="confirmedAge"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <AgeCheckbox
              ref={ref}
              age={minimumAge}
              isChecked={value === minimumAge}
              error={fieldState.error?.message}
              onChange={(isChecked) => onChange(isChecked ? minimumAge : DEFAULT_MINIMUM_AGE)}
            />
          )}
        />
      )}
    </AuthFormScreen>
  );
}
