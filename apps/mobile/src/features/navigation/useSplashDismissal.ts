import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has rendered. */
export function useSplashDismissal(): void {
  useEffect(() => hideSplashScreen(), []);
}
