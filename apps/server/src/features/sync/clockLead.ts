import type { Db } from '../../database/client';

const MAX_IGNORED_LEAD_MS = 60_000;
const MAX_MEASUREMENT_ERROR_MS = 30_000;

/** Returns the milliseconds by which the device's clock is fast, or 0 when that is a minute or less. */
export async function resolveClockLead(
  db: Db,
  signInId: string,
  sentAt: string | undefined,
  now: Date,
): Promise<number> {
  const measuredLeadMs = sentAt ? Date.parse(sentAt) - now.getTime() : 0;
  if (measuredLeadMs <= MAX_IGNORED_LEAD_MS - MAX_MEASUREMENT_ERROR_MS) return 0;

  const leadMs = await stabilizeLead(db, signInId, measuredLeadMs);
  return leadMs > MAX_IGNORED_LEAD_MS ? leadMs : 0;
}

/**
 * A measurement varies with network latency, so the sign-in keeps its first one. A retry then gets
 * the same timestamps, and consecutive batches keep their order, also with a lead of about a minute.
 */
async function stabilizeLead(db: Db, signInId: string, measuredLeadMs: number): Promise<number> {
  const signIn = await db.signIn.findUnique({ where: { id: signInId } });
  const storedLeadMs = signIn?.clockLeadMs ?? 0;
  if (Math.abs(measuredLeadMs - storedLeadMs) <= MAX_MEASUREMENT_ERROR_MS) return storedLeadMs;

  await db.signIn.updateMany({ where: { id: signInId }, data: { clockLeadMs: measuredLeadMs } });
  return measuredLeadMs;
}
