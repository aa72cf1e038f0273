import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Account } from '@/services/auth/account';
import type { SyncStatus } from '@/services/sync/syncClient';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAccount().sync.status, selectValue);
}
