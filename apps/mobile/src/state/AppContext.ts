import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Dependencies } from '@/platform/dependencies';
import type { AuthService } from '@/services/auth/authService';

export interface AppRuntime {
  dependencies: Dependencies;
  auth: AuthService;
}

export const AppContext = createContext<AppRuntime | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(AppContext, 'AppContext').dependencies;
}

export function useAuthService(): AuthService {
  return useRequiredContext(AppContext, 'AppContext').auth;
}

export function useAuthState() {
  return useStore(useAuthService().state);
}
