import { create } from 'zustand';

import type { Network } from '@/platform/network';

/** Set by the panel's offline switch, and by the browser's own connectivity events. */
export const useConnection = create(() => ({ isConnected: true }));

window.addEventListener('online', () => useConnection.setState({ isConnected: true }));
window.addEventListener('offline', () => useConnection.setState({ isConnected: false }));

export const browserNetwork: Network = {
  // End-to-end tests serve the exported preview from the API's own origin.
  apiUrl: (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? window.location.origin,
  async fetch(url, init) {
    if (!useConnection.getState().isConnected) throw new TypeError('The preview is offline');
    return fetch(url, init);
  },
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  subscribe: (listener) => useConnection.subscribe(({ isConnected }) => listener(isConnected)),
};
