import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Credentials, TokenStore } from '../tokenStore';

const CREDENTIALS_KEY = 'credentials';
const REVOCATIONS_KEY = 'pendingRevocations';
/** Background sync runs while the phone is locked, when the default keychain class is unreadable. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async loadCredentials() {
    const json = await getItemAsync(CREDENTIALS_KEY, OPTIONS);
    return json ? (JSON.parse(json) as Credentials) : null;
  },
  saveCredentials: (credentials) =>
    setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
  async loadPendingRevocations() {
    const json = await getItemAsync(REVOCATIONS_KEY, OPTIONS);
    return json ? (JSON.parse(json) as string[]) : [];
  },
  savePendingRevocations: (refreshTokens) =>
    setItemAsync(REVOCATIONS_KEY, JSON.stringify(refreshTokens), OPTIONS),
};
