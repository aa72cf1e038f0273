import type { Account } from '../auth/account';
import { buildCompanionSnapshot } from './buildSnapshot';

/** Sends the current snapshot to every surface. One that fails does not hold up the others. */
export async function publishSnapshot(
  { store, dependencies }: Account,
  acknowledgedCommandIds: string[] = [],
): Promise<void> {
  const { clock, companion, reportError } = dependencies;
  const snapshot = await store.read((context) => buildCompanionSnapshot(context, clock.now()));
  await Promise.all([
    companion.bridge?.publishSnapshot(snapshot, acknowledgedCommandIds).catch(reportError),
    ...companion.surfaces.map((surface) => surface.renderSnapshot(snapshot).catch(reportError)),
  ]);
}
