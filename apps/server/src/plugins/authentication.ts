import jwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import createPlugin from 'fastify-plugin';

import { HttpError } from '../httpError';

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;

export interface Caller {
  userId: string;
  signInId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route requires an access token unless it sets this flag. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export const authenticationPlugin = createPlugin<{ jwtSecret: string }>(async (server, options) => {
  await server.register(jwt, { secret: options.jwtSecret });
  server.decorateRequest('caller');
  server.addHook('onRequest', async (request) => {
    // A CORS preflight carries no credentials.
    if (request.is404 || request.method === 'OPTIONS' || request.routeOptions.config.isPublic)
      return;

    const signInId = verifyAccessToken(server, extractAccessToken(request));
    const [signIn] = await server.prisma.$queryRaw<{ userId: string }[]>`
      SELECT "userId" FROM "SignIn" WHERE id = ${signInId}::uuid`;
    if (!signIn) throw createUnauthorizedError();
    request.caller = { userId: signIn.userId, signInId };
  });
});

export function signAccessToken(server: FastifyInstance, caller: Caller): string {
  const issuedAtSec = Math.floor(server.clock.now().getTime() / 1_000);
  return server.jwt.sign({
    sub: caller.userId,
    sid: caller.signInId,
    iat: issuedAtSec,
    exp: issuedAtSec + ACCESS_TOKEN_LIFETIME_SEC,
  });
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in again to continue.');
}

/** A standard WebSocket cannot set headers, so it sends the subprotocols `bearer, TOKEN`. */
function extractAccessToken({ headers }: FastifyRequest): string {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'] ?? '';
  return /^bearer[ ,]+(\S+)$/i.exec(credentials)?.[1] ?? '';
}

/** Returns the id of the sign-in that `accessToken` belongs to. */
function verifyAccessToken(server: FastifyInstance, accessToken: string): string {
  try {
    const clockTimestamp = server.clock.now().getTime();
    return server.jwt.verify<{ sid: string }>(accessToken, { clockTimestamp }).sid;
  } catch {
    throw createUnauthorizedError();
  }
}
