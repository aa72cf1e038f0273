import { randomUUID } from 'node:crypto';

import { createTestClock } from '@longarc/core/test/testClock';
import { createRecordingNotifications } from '@longarc/dev/standIns/recordingNotifications';
import { createStore } from 'zustand/vanilla';

import { createFakeHealthSource } from './fakeHealthSource';
import { createMemoryFileSharing } from './memoryFileSharing';
import { createMemorySqliteStorage } from './memorySqliteStorage';

/** Creates fakes for one device. `transport` has the `apiUrl`, `fetch` and optional `openSocket` of a server. */
export function createTestDependencies(transport, overrides = {}) {
  const reportedErrors = [];
  const clock = overrides.clock ?? { ...createTestClock(), getTimeZone: () => 'UTC' };
  const notifications = createRecordingNotifications(clock);
  return {
    appLifecycle: createTestAppLifecycle(),
    clock,
    companion: { bridge: null, surfaces: [] },
    createId: randomUUID,
    fileSharing: createMemoryFileSharing(),
    createPushService: notifications.createPushService,
    healthSource: createFakeHealthSource(),
    network: createTestNetwork(transport),
    notificationPermissions: notifications.permissions,
    notifications,
    reportedErrors,
    reportError: (error) => reportedErrors.push(error),
    sqliteStorage: createMemorySqliteStorage(),
    tokenStore: createMemoryTokenStore(),
    ...overrides,
  };
}

function createTestNetwork(transport) {
  const isConnected = createStore(() => true);
  return {
    apiUrl: transport.apiUrl,
    async fetch(url, init) {
      if (!isConnected.getState()) throw new TypeError('Network request failed');
      return transport.fetch(url, init);
    },
    openSocket: transport.openSocket ?? (() => ({ close() {} })),
    subscribe: isConnected.subscribe,
    setConnected: isConnected.setState,
  };
}

function createTestAppLifecycle() {
  const isForeground = createStore(() => true);
  return {
    isForeground: isForeground.getState,
    subscribe: isForeground.subscribe,
    setForeground: isForeground.setState,
  };
}

function createMemoryTokenStore() {
  let storedCredentials = null;
  let pendingRevocations = [];
  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
    loadPendingRevocations: async () => pendingRevocations,
    async savePendingRevocations(refreshTokens) {
      pendingRevocations = refreshTokens;
    },
  };
}
