import type { Credentials, TokenStore } from '@/platform/tokenStore';

const CREDENTIALS_KEY = 'credentials';
const REVOCATIONS_KEY = 'pendingRevocations';

export const browserTokenStore: TokenStore = {
  loadCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  saveCredentials: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
  loadPendingRevocations: async () =>
    JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]') as string[],
  savePendingRevocations: async (refreshTokens) =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(refreshTokens)),
};
