import type { TokenPair } from '@longarc/core/api/auth';

export interface Credentials extends TokenPair {
  userId: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
  /** Returns the refresh tokens of sign-ins that ended here and that the server has yet to revoke. */
  loadPendingRevocations(): Promise<string[]>;
  savePendingRevocations(refreshTokens: string[]): Promise<void>;
}
