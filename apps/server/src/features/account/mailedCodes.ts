import { randomInt } from 'node:crypto';

import { MAILED_CODE_LENGTH } from '@longarc/core/api/account';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { recordAttempt } from '../auth/attemptLimit';
import { buildCodeMessage, CODE_LIFETIME_MIN, type CodePurpose } from './codeMessages';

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

/** Mails a new code. It replaces the previous one only after the mail server has accepted it. */
export async function sendCode(
  server: FastifyInstance,
  { id: userId, email }: { id: string; email: string },
  purpose: CodePurpose,
): Promise<void> {
  const code = String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
  const values = {
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: new Date(server.clock.now().getTime() + CODE_LIFETIME_MIN * 60_000),
  };

  try {
    await server.mailer.send(buildCodeMessage(email, purpose, code));
  } catch (error) {
    // The message of an SMTP error can quote the recipient, so only its code is logged.
    server.log.warn({ errorCode: (error as NodeJS.ErrnoException).code }, 'Mailing a code failed');
    throw new HttpError(503, 'mail_failed', 'We couldn’t send the e-mail. Try again in a moment.');
  }

  await server.prisma.mailedCode.upsert({
    where: { userId_purpose: { userId, purpose } },
    create: { userId, purpose, ...values },
    update: values,
  });
}

/** Deletes the user's code if it equals `code`, and throws otherwise. */
export async function consumeCode(
  { prisma, clock }: FastifyInstance,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  // The attempt is counted before it is checked, so that concurrent guesses share the limit.
  const [storedCode] = await prisma.mailedCode.updateManyAndReturn({
    where: { userId, purpose },
    data: { attemptCount: { increment: 1 } },
  });
  if (!storedCode) throw createInvalidCodeError();

  const { codeHash, attemptCount, expiresAt } = storedCode;
  if (attemptCount > MAX_ATTEMPTS_PER_CODE || expiresAt <= clock.now()) {
    throw new HttpError(410, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  if (!(await verify(codeHash, code))) throw createInvalidCodeError();

  const { count: deletedCount } = await prisma.mailedCode.deleteMany({
    where: { userId, purpose, codeHash },
  });
  if (deletedCount === 0) throw createInvalidCodeError();
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'That code doesn’t match. Check the latest e-mail.');
}
