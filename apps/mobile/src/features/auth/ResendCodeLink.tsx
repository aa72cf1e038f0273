import { translate } from '@/i18n/translate';

import { AuthLink } from './AuthLink';

export function ResendCodeLink({
  isSending,
  onPress,
}: {
  isSending: boolean;
  onPress: () => unknown;
}) {
  return (
    <AuthLink
      role="button"
      question={translate('auth.code.notReceived')}
      label={translate('auth.code.resend')}
      disabled={isSending}
      onPress={onPress}
    />
  );
}
