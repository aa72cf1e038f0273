import { zodResolver } from '@hookform/resolvers/zod';
import { invitationRequestSchema } from '@longarc/core/api/teams';
import { INVITATION_LIFETIME_DAYS } from '@longarc/core/teams/invitations';
import { useForm } from 'react-hook-form';

import { EMAIL_INPUT_PROPS } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useSendInvitation } from '@/queries/teams';
import { useFormSubmit } from '@/state/useFormSubmit';

import { showInvitationResult } from './showInvitationResult';

export function InviteSheet({ teamId, onClose }: { teamId: string; onClose: () => void }) {
  const sendInvitation = useSendInvitation({
    hasInlineError: true,
    onSuccess: showInvitationResult,
  });
  const form = useForm({
    resolver: zodResolver(invitationRequestSchema),
    defaultValues: { email: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async ({ email }) => {
      await sendInvitation.mutateAsync({ teamId, email });
      onClose();
    },
    { errorFields: { already_member: 'email' } },
  );

  return (
    <Sheet
      title={translate('teams.invitations.invite')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={translate('auth.email')}
        hint={translate('teams.invitations.hint', { dayCount: INVITATION_LIFETIME_DAYS })}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        control={form.control}
        label={translate('teams.invitations.send')}
        onPress={submitForm}
      />
    </Sheet>
  );
}
