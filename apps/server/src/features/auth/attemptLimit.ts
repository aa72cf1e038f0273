import type { Db } from '../../database/client';
import { calculateSha256 } from '../../hashing';
import { createRateLimitError } from '../../httpError';

/** A fixed-window limit on one action, counted per subject in PostgreSQL. */
export interface AttemptLimit {
  action: string;
  maxAttemptCount: number;
  windowMs: number;
  /** Replaces the default message of the 429 reply. */
  message?: string;
}

/** Counts an attempt by `subject`, an address or a user id. Throws a 429 error past the limit. */
export async function recordAttempt(db: Db, limit: AttemptLimit, subject: string, now: Date) {
  await deleteExpiredCounters(db, now);
  const nextResetAt = new Date(now.getTime() + limit.windowMs);
  const [counter] = await db.$queryRaw<[{ attemptCount: number; resetsAt: Date }]>`
    INSERT INTO "RateLimit" AS counter VALUES (${getKeyHash(limit, subject)}, 1, ${nextResetAt})
    ON CONFLICT ("keyHash") DO UPDATE SET
      "attemptCount" = CASE WHEN counter."resetsAt" > ${now} THEN counter."attemptCount" + 1 ELSE 1 END,
      "resetsAt" = CASE WHEN counter."resetsAt" > ${now} THEN counter."resetsAt" ELSE ${nextResetAt} END
    RETURNING "attemptCount", "resetsAt"`;
  if (counter.attemptCount > limit.maxAttemptCount) {
    throw createRateLimitError(counter.resetsAt.getTime() - now.getTime(), limit.message);
  }
}

export async function resetAttempts(db: Db, limit: AttemptLimit, subject: string) {
  await db.rateLimit.deleteMany({ where: { keyHash: getKeyHash(limit, subject) } });
}

/** Skips locked rows, so that it never waits for another request. */
async function deleteExpiredCounters(db: Db, now: Date) {
  await db.$executeRaw`
    DELETE FROM "RateLimit" WHERE "keyHash" IN
      (SELECT "keyHash" FROM "RateLimit" WHERE "resetsAt" <= ${now} FOR UPDATE SKIP LOCKED)`;
}

function getKeyHash(limit: AttemptLimit, subject: string): string {
  return calculateSha256(`${limit.action}/${subject}`);
}
