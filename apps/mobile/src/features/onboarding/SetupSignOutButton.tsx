import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { translate } from '@/i18n/translate';
import { useAuthService } from '@/state/AppContext';

/** Signs out without asking, because nothing can be edited before set-up is complete. */
export function SetupSignOutButton() {
  const signOut = useMutation({ mutationFn: useAuthService().signOut });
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
