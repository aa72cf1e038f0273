import type { Account } from '../auth/account';
import { readAfterScreens } from '../readAfterScreens';
import { buildCompanionSnapshot } from './buildSnapshot';

/** Sends the current snapshot to every surface. One that fails does not hold up the others. */
export async function publishSnapshot(
  account: Account,
  acknowledgedCommandIds: string[] = [],
): Promise<void> {
  const { clock, companion, reportError } = account.dependencies;
  const snapshot = await readAfterScreens(account, (context) =>
    buildCompanionSnapshot(context, clock.now()),
  );
  await Promise.all([
    companion.bridge?.publishSnapshot(snapshot, acknowledgedCommandIds).catch(reportError),
    ...companion.surfaces.map((surface) => surface.renderSnapshot(snapshot).catch(reportError)),
  ]);
}
