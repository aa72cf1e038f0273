import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_MINIMUM_AGE, getMinimumAge } from '@longarc/core/accounts/minimumAge';
import { signUpRequestSchema } from '@longarc/core/api/auth';
import { getLocales } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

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
  const ageConfirmed = useController({ control, name: 'ageConfirmed' });
  const confirmedAge = useController({ control, name: 'confirmedAge' });
  const minimumAge = getMinimumAge(country.field.value);

  function selectCountry(countryCode: string) {
    country.field.onChange(countryCode);
    confirmedAge.field.onChange(DEFAULT_MINIMUM_AGE);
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
      <AgeCheckbox
        ref={ageConfirmed.field.ref}
        age={DEFAULT_MINIMUM_AGE}
        isChecked={ageConfirmed.field.value}
        error={ageConfirmed.fieldState.error?.message}
        onChange={ageConfirmed.field.onChange}
      />
      {minimumAge > DEFAULT_MINIMUM_AGE && (
        <AgeCheckbox
          ref={confirmedAge.field.ref}
          age={minimumAge}
          isChecked={confirmedAge.field.value === minimumAge}
          error={confirmedAge.fieldState.error?.message}
          onChange={(isChecked) =>
            confirmedAge.field.onChange(isChecked ? minimumAge : DEFAULT_MINIMUM_AGE)
          }
        />
      )}
    </AuthFormScreen>
  );
}
