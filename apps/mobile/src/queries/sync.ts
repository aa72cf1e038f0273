import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/state/AccountContext';

export function useSyncNow() {
  return useMutation({ mutationFn: useAccount().sync.syncNow });
}
