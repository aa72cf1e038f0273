import type { InvitationReply } from '@longarc/core/api/teams';

import { showToast } from '@/components/overlays/toasts';
import { translate } from '@/i18n/translate';

export function showInvitationResult({ invitation: { email }, isMailSent }: InvitationReply): void {
  showToast(
    isMailSent
      ? translate('teams.invitations.sent', { email })
      : translate('teams.invitations.mailFailed'),
  );
}
