import { randomBytes, randomUUID } from 'node:crypto';

import type { TokenPair } from '@longarc/core/api/auth';
import type { FastifyInstance } from 'fastify';

import type { Db } from '../../database/client';
import { calculateSha256 } from '../../hashing';
import { HttpError } from '../../httpError';
import {
  createUnauthorizedError,
  signAccessToken,
  type Caller,
} from '../../plugins/authentication';

const REFRESH_TOKEN_LIFETIME_MS = 400 * 24 * 60 * 60 * 1_000;

/** Starts a token family. Revoking the sign-in `parentId` also revokes this one. */
export function createSignIn(
  server: FastifyInstance,
  userId: string,
  parentId?: string,
): Promise<TokenPair> {
  return server.prisma.$transaction(async (db) => {
    const signInId = randomUUID();
    await db.signIn.create({
      data: { id: signInId, userId, parentId, createdAt: server.clock.now() },
    });
    return issueTokens(server, db, { userId, signInId }, null);
  });
}

/**
 * Issues a successor of `refreshToken`. A token and its successors stay valid until one successor
 * is used, so a lost reply or two overlapping refreshes sign no one out.
 */
export function rotateTokens(server: FastifyInstance, refreshToken: string): Promise<TokenPair> {
  const hash = calculateSha256(refreshToken);
  return server.prisma.$transaction(async (db) => {
    await db.$executeRaw`
      SELECT FROM "SignIn" WHERE id = (SELECT "signInId" FROM "RefreshToken" WHERE hash = ${hash})
      FOR NO KEY UPDATE`;
    const storedToken = await db.refreshToken.findUnique({
      where: { hash, expiresAt: { gt: server.clock.now() } },
      include: { signIn: true },
    });
    if (!storedToken) throw await createRefreshError(db, hash);

    const { id: signInId, userId } = storedToken.signIn;
    await db.$executeRaw`
      DELETE FROM "RefreshToken"
      WHERE "signInId" = ${signInId}::uuid AND hash <> ${hash} AND "parentHash" IS DISTINCT FROM ${hash}`;
    return issueTokens(server, db, { userId, signInId }, hash);
  });
}

/** Keeps the hashes of the refresh tokens of `userId`, so that each device learns of the deletion. */
export async function saveDeletedAccountTokens(db: Db, userId: string): Promise<void> {
  const tokens = await db.refreshToken.findMany({
    where: { signIn: { userId } },
    select: { hash: true, expiresAt: true },
  });
  await db.deletedAccountToken.createMany({ data: tokens });
}

async function createRefreshError(db: Db, hash: string): Promise<HttpError> {
  const deletedAccountToken = await db.deletedAccountToken.findUnique({ where: { hash } });
  return deletedAccountToken
    ? new HttpError(401, 'account_deleted', 'This account has been deleted.')
    : createUnauthorizedError();
}

async function issueTokens(
  server: FastifyInstance,
  db: Db,
  caller: Caller,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db.refreshToken.create({
    data: {
      hash: calculateSha256(refreshToken),
      signInId: caller.signInId,
      parentHash,
      expiresAt: new Date(server.clock.now().getTime() + REFRESH_TOKEN_LIFETIME_MS),
    },
  });
  return { accessToken: signAccessToken(server, caller), refreshToken };
}
