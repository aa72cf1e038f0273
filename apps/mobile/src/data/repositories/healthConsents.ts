import type { HealthConsent, HealthMetric } from '@longarc/core/rows/healthConsent';
import { deriveHealthConsentId } from '@longarc/core/sync/derivedIds';
import { and, eq, isNull } from 'drizzle-orm';

import type { ReadContext, Transaction } from '../db/localStore';
import { healthConsents } from '../db/syncedTables';
import { insertRow, updateRow } from './rows';

/** Lists the consents that are in force. */
export function listHealthConsents({ db }: ReadContext): Promise<HealthConsent[]> {
  return db
    .select()
    .from(healthConsents)
    .where(and(eq(healthConsents.deleted, false), isNull(healthConsents.revokedAt)));
}

export async function hasHealthConsent(
  context: ReadContext,
  metric: HealthMetric,
): Promise<boolean> {
  return (await listHealthConsents(context)).some((consent) => consent.metric === metric);
}

export async function recordHealthConsent(
  transaction: Transaction,
  metrics: HealthMetric[],
): Promise<void> {
  for (const metric of metrics) {
    await insertRow(transaction, 'healthConsent', {
      id: deriveHealthConsentId(transaction.userId, metric),
      metric,
      consentedAt: transaction.now.toISOString(),
    });
  }
}

/** Stops the reads of `metric`. Its logs stay. */
export async function revokeHealthConsent(
  transaction: Transaction,
  metric: HealthMetric,
): Promise<void> {
  const consents = await listHealthConsents(transaction);
  for (const { id } of consents.filter((consent) => consent.metric === metric)) {
    await updateRow(transaction, 'healthConsent', id, { revokedAt: transaction.now.toISOString() });
  }
}
