import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { z } from 'zod';

import type { Network } from '../network';

export const deviceNetwork: Network = {
  apiUrl: z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra).apiUrl,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
