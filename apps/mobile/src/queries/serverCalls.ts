import { useMutation } from '@tanstack/react-query';

import { ApiError, NetworkError } from '@/data/api/errors';
import type { Account } from '@/services/auth/account';
import { calculateBackoffMs } from '@/services/sync/backoff';
import { useAccount } from '@/state/AccountContext';

const MAX_RETRY_COUNT = 2;

/** Retries a timeout or a server fault with backoff. A refusal, or a device known to be offline, fails at once. */
export function getRetryOptions({ sync }: Account) {
  return {
    retryDelay: calculateBackoffMs,
    retry(retryCount: number, error: Error) {
      if (retryCount >= MAX_RETRY_COUNT) return false;
      if (error instanceof NetworkError) return !sync.status.getState().isOffline;
      return error instanceof ApiError && error.status >= 500;
    },
  };
}

export interface ServerMutationOptions<Result> {
  hasInlineError?: boolean;
  onSuccess?: (result: Result) => void;
}

/** Runs a service function that is safe to repeat. A failure shows a toast unless `hasInlineError`. */
export function useServerMutation<Result, Variables>(
  callServer: (account: Account, variables: Variables) => Promise<Result>,
  { hasInlineError, onSuccess }: ServerMutationOptions<Result>,
) {
  const account = useAccount();
  return useMutation({
    ...getRetryOptions(account),
    mutationFn: (variables: Variables) => callServer(account, variables),
    meta: { hasInlineError },
    onSuccess,
  });
}
