import type { ApiClient } from '@/data/api/apiClient';

import { calculateBackoffMs } from './backoff';

/** Keeps `GET /sync/events` open between `connect` and `disconnect`, reconnecting with backoff. */
export function createEventSocket(api: ApiClient, requestSync: () => void) {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    disconnect();
    socket = api.openSocket('/sync/events');
    socket.onmessage = requestSync;
    socket.onopen = () => {
      failureCount = 0;
      // No message announces the changes made while the socket was closed.
      requestSync();
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
      failureCount += 1;
    };
  }

  function reconnect() {
    // A socket does not report a 401. The sync run refreshes an expired token for the next attempt.
    requestSync();
    connect();
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  return { connect, disconnect };
}
