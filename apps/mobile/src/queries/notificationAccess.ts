import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getNotificationAccess,
  requestNotificationAccess,
} from '@/services/notifications/notificationAccess';
import { useAccount } from '@/state/AccountContext';

/** Returns undefined while loading. It is read again on foreground, after a visit to the system's settings. */
export function useNotificationAccess() {
  const account = useAccount();
  const { data, refetch } = useQuery({
    queryKey: ['notificationAccess'],
    queryFn: () => getNotificationAccess(account),
    meta: { tables: ['setting'] },
    staleTime: 0,
  });

  useEffect(
    () =>
      account.dependencies.appLifecycle.subscribe((isForeground) => {
        if (isForeground) void refetch();
      }),
    [account, refetch],
  );
  return data;
}

export function useRequestNotificationAccess(onDenied?: () => void) {
  const account = useAccount();
  return useMutation({
    mutationFn: () => requestNotificationAccess(account),
    onSuccess({ permission }) {
      if (permission === 'denied') onDenied?.();
    },
  });
}
