import type { Profile } from '@longarc/core/rows/profile';
import { createContext } from 'react';

import { getProfile, updateProfile } from '@/data/repositories/profile';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useLocalMutation, useLocalQuery } from './localStore';

/** Holds the loaded profile, so that screens need no loading state for it. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useProfileQuery() {
  return useLocalQuery({ queryKey: ['profile'], tables: ['profile'], read: getProfile });
}

export function useUpdateProfile({ hasInlineError = false } = {}) {
  return useLocalMutation(updateProfile, { hasInlineError });
}
