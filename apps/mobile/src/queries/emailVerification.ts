import { useMutation } from '@tanstack/react-query';

import { requestVerificationCode } from '@/data/api/accountRequests';
import { useAccount } from '@/state/AccountContext';

export function useRequestVerificationCode() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () => requestVerificationCode(api),
    meta: { hasInlineError: true },
  });
}
