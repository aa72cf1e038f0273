import { randomInt } from 'node:crypto';

import { MAILED_CODE_LENGTH } from '@longarc/core/api/account';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { recordAttempt } from '../auth/attemptLimit';
import { CODE_LIFETIME_MIN, type CodePurpose } from './codeMessages';

const MAX_ATTEMPTS_PER_CODE = 5;
const HOUR_MS = 60 * 60_000;

/** The daily limit caps the guesses at one account, which are five for each code. */
const CODE_REQUEST_LIMITS = [
  { action: 'hourlyCodeRequest', maxAttemptCount: 5, windowMs: HOUR_MS },
  {
    action: 'dailyCodeRequest',
    maxAttemptCount: 10,
    windowMs: 24 * HOUR_MS,
    message: 'That’s all the codes we can send today. Try again tomorrow.',
  },
];

/** Counts a request for a code, whether or not `email` has an account. Throws a 429 error past a limit. */
export async function recordCodeRequest(
  { prisma, clock }: FastifyInstance,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  for (const limit of CODE_REQUEST_LIMITS) {
    await recordAttempt(prisma, limit, `${purpose}/${email}`, clock.now());
  }
}

/** Returns a random code to mail, and the hash to store. */
export async function generateCode(): Promise<{ code: string; codeHash: string }> {
  const code = String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
  return { code, codeHash: await hash(code) };
}

/** Replaces the user's previous code for `purpose`. */
export async function saveCode(
  { prisma, clock }: FastifyInstance,
  userId: string,
  purpose: CodePurpose,
  codeHash: string,
): Promise<void> {
  const values = {
    codeHash,
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MIN * 60_000),
  };
  await prisma.mailedCode.upsert({
    where: { userId_purpose: { userId, purpose } },
    create: { userId, purpose, ...values },
    update: values,
  });
}

/** Deletes the user's code if it equals `code`. A code with no attempts left counts as expired. */
export async function consumeCode(
  { prisma, clock }: FastifyInstance,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<'accepted' | 'invalid' | 'expired'> {
  // The attempt is counted before it is checked, so that concurrent guesses share the limit.
  const [storedCode] = await prisma.mailedCode.updateManyAndReturn({
    where: { userId, purpose },
    data: { attemptCount: { increment: 1 } },
  });
  if (!storedCode) return 'invalid';

  const { codeHash, attemptCount, expiresAt } = storedCode;
  if (attemptCount > MAX_ATTEMPTS_PER_CODE || expiresAt <= clock.now()) return 'expired';
  if (!(await verify(codeHash, code))) return 'invalid';

  const { count: deletedCount } = await prisma.mailedCode.deleteMany({
    where: { userId, purpose, codeHash },
  });
  return deletedCount > 0 ? 'accepted' : 'invalid';
}
