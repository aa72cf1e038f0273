import { writableTableSchema } from '@longarc/core/sync/tables';

import type { Account, AccountService } from '../auth/account';
import { createEventSocket } from './eventSocket';

/** Syncs at start-up, after each edit, on foreground, on reconnect and when the server says so. */
export function startSyncTriggers({ store, api, sync, dependencies }: Account): AccountService {
  const { appLifecycle, clock, network } = dependencies;
  const eventSocket = createEventSocket(api, clock, sync.requestSync);

  function resumeSync() {
    sync.requestSync();
    if (appLifecycle.isForeground()) eventSocket.connect();
  }

  const unsubscribeFunctions = [
    store.subscribe((changedTables) => {
      const isLocalEdit =
        changedTables.has('outbox') &&
        writableTableSchema.options.some((table) => changedTables.has(table));
      if (isLocalEdit) sync.requestSync();
    }),
    appLifecycle.subscribe((isForeground) =>
      isForeground ? resumeSync() : eventSocket.disconnect(),
    ),
    network.subscribe((isConnected) => {
      if (isConnected) return resumeSync();
      eventSocket.disconnect();
      sync.status.setState({ isOffline: true });
    }),
  ];
  resumeSync();

  return {
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      eventSocket.disconnect();
    },
  };
}
