import type { TokenPair } from '@longarc/core/api/auth';

export interface Credentials extends TokenPair {
  userId: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
