import { Button } from '@/components/Button';
import { translate } from '@/i18n/translate';
import { useSignOut } from '@/queries/signOut';

/** Signs out without asking, because nothing can be edited before set-up is complete. */
export function SetupSignOutButton() {
  const signOut = useSignOut();
  return (
    <Button
      size="small"
      variant="plain"
      label={translate('onboarding.signOut')}
      isBusy={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
