import { addEventListener, createURL, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useAuthService, useDependencies } from '@/state/AppContext';

/** The routes that a widget, a notification or an app icon shortcut opens, other than Today. */
const LINKED_PATH_PATTERN = /^\/(focus|task|habits?|journal|review|saved-starts)($|[/?])/;

const usePendingLinkStore = create<{ path: string | null }>(() => ({ path: null }));

/** Opens `url` once the signed-in navigator is mounted: at once, or after sign-in and onboarding. */
export function queueLink(url: string): void {
  const path = url.replace(createURL(''), '').replace(/^\/*/, '/');
  if (LINKED_PATH_PATTERN.test(path)) usePendingLinkStore.setState({ path });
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
    return () => subscription.remove();
  }, [auth, reportError]);
}

export function usePendingLinkNavigation(): void {
  const { path } = usePendingLinkStore();
  useEffect(() => {
    if (!path) return;
    usePendingLinkStore.setState({ path: null });
    router.navigate(path);
  }, [path]);
}
