import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAuthService, useDependencies } from '@/state/AppContext';
import { setPendingPath, usePendingPath } from '@/state/pendingPath';

/** The routes that a widget, a notification or an app icon shortcut opens, other than Today. */
const LINKED_PATH_PATTERN = /^\/(focus|task|habits?|journal|review|saved-starts)($|[/?])/;

/** Opens `url` once the signed-in navigator is mounted: at once, or after sign-in and onboarding. */
export function queueLink(url: string): void {
  const path = url.replace(createURL(''), '').replace(/^\/*/, '/');
  if (LINKED_PATH_PATTERN.test(path)) setPendingPath(path);
}

/** Queues each link that arrives while signed out, which the router redirects to Welcome. */
export function useSignedOutLinkCapture(): void {
  const auth = useAuthService();
  const { reportError } = useDependencies();

  useEffect(() => {
    function captureLink({ url }: { url: string | null }) {
      auth.restoreAccount().then((account) => {
        if (url && !account) queueLink(url);
      }, reportError);
    }
    captureLink({ url: getLinkingURL() });
    const subscription = addEventListener('url', captureLink);
    return () => {
      subscription.remove();
      // An Android process outlives its activity, and the next one must not open this link again.
      clearInitialURL();
    };
  }, [auth, reportError]);
}

export function usePendingLinkNavigation(): void {
  const path = usePendingPath();
  useEffect(() => {
    if (!path) return;
    setPendingPath(null);
    router.navigate(path);
  }, [path]);
}
