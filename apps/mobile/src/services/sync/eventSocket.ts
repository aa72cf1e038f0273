import type { ApiClient } from '@/data/api/apiClient';
import type { Clock } from '@/platform/clock';

import { calculateBackoffMs } from './backoff';

/** A socket that closes sooner counts as a failure, so that the delay keeps growing. */
const STABLE_CONNECTION_MS = 30_000;
/** At the longest backoff, this many attempts take about as long as an access token lasts. */
const ATTEMPTS_PER_TOKEN_CHECK = 20;

/** Keeps `GET /sync/events` open between `connect` and `disconnect`, reconnecting with backoff. */
export function createEventSocket(api: ApiClient, clock: Clock, requestSync: () => void) {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    disconnect();
    let openedAtMs = Infinity;
    socket = api.openSocket('/sync/events');
    socket.onmessage = requestSync;
    socket.onopen = () => {
      openedAtMs = clock.now().getTime();
      // No message announces the changes made while the socket was closed.
      requestSync();
    };
    socket.onclose = () => {
      if (clock.now().getTime() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
      failureCount += 1;
    };
  }

  function reconnect() {
    // A socket does not report a 401. The sync run refreshes an expired token for the next attempt.
    if (failureCount % ATTEMPTS_PER_TOKEN_CHECK === 1) requestSync();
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
