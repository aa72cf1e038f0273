import type { Account, AccountService } from '../auth/account';
import { coalesceRuns } from '../coalesceRuns';
import { SNAPSHOT_TABLES } from './buildSnapshot';
import { provideCredentials } from './companionCredentials';
import { drainCommands } from './drainCommands';
import { publishSnapshot } from './publishSnapshot';

/** Keeps the watch, the widgets and the session notifications in step with the local store. */
export function startCompanionService(account: Account): AccountService {
  const { store, sync, userId } = account;
  const { appLifecycle, companion, reportError } = account.dependencies;
  const { bridge, surfaces } = companion;
  if (!bridge && surfaces.length === 0) return { stop() {} };
  let isStopped = false;

  const refreshSurfaces = coalesceRuns(async () => {
    if (isStopped) return;
    await publishSnapshot(account, bridge ? await drainCommands(account, bridge) : []);
  });

  function requestRefresh() {
    refreshSurfaces().catch(reportError);
  }

  const unsubscribeFunctions = [
    store.subscribe((changedTables) => {
      if (SNAPSHOT_TABLES.some((table) => changedTables.has(table))) requestRefresh();
    }),
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) requestRefresh();
    }),
  ];
  if (bridge) {
    unsubscribeFunctions.push(
      bridge.subscribe(requestRefresh),
      bridge.subscribe(sync.requestSync),
      provideCredentials(account, bridge),
    );
  }
  sync.addPreSyncTask(async () => {
    const queuedCommands = (await bridge?.listCommands()) ?? [];
    // A background sync also advances the snapshot's days while the app stays closed.
    if (queuedCommands.length > 0 || !appLifecycle.isForeground()) await refreshSurfaces();
  });
  requestRefresh();

  return {
    async stop() {
      isStopped = true;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      // This run does nothing, and settles after the one in progress.
      await refreshSurfaces();
    },
    async clear({ isSignInExpired }) {
      await Promise.all([
        bridge?.clearAccount(userId, { keepsCommands: isSignInExpired }),
        ...surfaces.map((surface) => surface.renderSnapshot(null)),
      ]);
    },
  };
}
