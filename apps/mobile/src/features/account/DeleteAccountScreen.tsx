import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountRequestSchema } from '@longarc/core/api/account';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { FactRow } from '@/components/lists/FactRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { translate } from '@/i18n/translate';
import { useAuthService } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { AuthFormScreen } from '../auth/AuthFormScreen';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-outline' },
  { name: 'teams', icon: 'people-outline' },
  { name: 'shared', icon: 'folder-outline' },
] as const;

export function DeleteAccountScreen() {
  const form = useForm({
    resolver: zodResolver(deleteAccountRequestSchema),
    defaultValues: { password: '' },
  });
  const submitForm = useFormSubmit(form, useAuthService().deleteAccount, {
    errorFields: { wrong_password: 'password' },
  });

  return (
    <AuthFormScreen
      control={form.control}
      title={translate('settings.deleteAccount.title')}
      description={translate('settings.deleteAccount.description')}
      submitLabel={translate('settings.deleteAccount.submit')}
      isDestructive
      onSubmit={submitForm}
    >
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <FactRow
            key={name}
            icon={icon}
            iconColor="textSecondary"
            title={translate(`settings.deleteAccount.${name}Title`)}
            text={translate(`settings.deleteAccount.${name}`)}
          />
        ))}
        <ListRow
          icon="share-outline"
          titleColor="primary"
          title={translate('settings.deleteAccount.exportFirst')}
          onPress={() => router.navigate('/settings/export')}
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="password"
        label={translate('auth.password')}
        hint={translate('settings.deleteAccount.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </AuthFormScreen>
  );
}
