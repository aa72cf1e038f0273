import type { HealthMetric } from '@longarc/core/rows/healthConsent';
import { useMutation } from '@tanstack/react-query';

import { revokeHealthConsent } from '@/data/repositories/healthConsents';
import { listHealthLinks } from '@/data/repositories/healthLinks';
import { grantHealthConsent, requestHealthPermission } from '@/services/health/refreshHealth';
import { useAccount } from '@/state/AccountContext';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useHealthLinks() {
  return useLocalQuery({
    queryKey: ['healthLinks'],
    tables: ['healthConsent', 'setting'],
    read: listHealthLinks,
  });
}

/** Returns the state of `metric`, or undefined while it loads and when `metric` is null. */
export function useHealthStatus(metric: HealthMetric | null) {
  return useHealthLinks().data?.find((link) => link.metric === metric)?.status;
}

export function useGrantHealthConsent() {
  const account = useAccount();
  return useMutation({
    mutationFn: (metrics: HealthMetric[]) => grantHealthConsent(account, metrics),
  });
}

export function useRevokeHealthConsent(onSuccess: () => void) {
  return useLocalMutation(revokeHealthConsent, { onSuccess });
}

export function useRequestHealthPermission() {
  const account = useAccount();
  return useMutation({ mutationFn: () => requestHealthPermission(account) });
}

export function useOpenHealthSettings() {
  const { healthSource } = useAccount().dependencies;
  return useMutation({ mutationFn: () => healthSource.openSettings() });
}
