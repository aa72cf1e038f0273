import { randomInt, randomUUID } from 'node:crypto';

import { errorReplySchema } from '@longarc/core/api/errors';
import { describe, expect, it } from 'vitest';

import { EDGE_VALUES, listBadVariants, serializeBody } from '../../test/badValues';
import { createTeam } from '../../test/sharedProject';
import {
  buildSignUpRequest,
  SERVER_TIME,
  startTestServer,
  TEST_PASSWORD,
} from '../../test/testServer';

const api = await startTestServer();

const email = 'sam@example.com';
const code = '123456';
const password = TEST_PASSWORD;
const occurredAt = SERVER_TIME;
const start = { plannedMin: 25, startedAt: '2027-01-14T19:00:00.000Z', source: 'watch' };

/** A well-formed body for each route that takes one. */
const BODIES = {
  'POST /auth/signup': buildSignUpRequest({
    confirmedAge: 16,
    displayName: 'Sam',
    timezone: 'UTC',
  }),
  'POST /auth/signin': { email, password },
  'POST /auth/refresh': { refreshToken: 'unknown' },
  'POST /auth/email-verification/confirm': { code },
  'POST /auth/password-reset': { email },
  'POST /auth/password-reset/confirm': { email, code, password },
  'PUT /account/password': { password, currentPassword: password },
  'DELETE /account': { password },
  'PUT /devices': { token: 'token', platform: 'ios' },
  'POST /sessions/start': {
    ...start,
    taskId: null,
    goalId: null,
    presetId: null,
    id: randomUUID(),
  },
  'POST /sessions/{id}/pause': { occurredAt },
  'POST /sessions/{id}/resume': { occurredAt },
  'POST /sessions/{id}/finish': { occurredAt, energy: 3, note: 'Went well' },
  'POST /sync/push': { changes: [], sentAt: SERVER_TIME, cursor: null },
  'POST /teams': { name: 'Studio North', id: undefined },
  'PATCH /teams/{id}': { name: 'Studio South' },
  'POST /teams/{id}/invitations': { email },
};

const BAD_URL_PARTS = ['%00', '%ED%A0%80', '%', '2147483648', "'%20--", 'x'.repeat(5_000)];

const operations = Object.entries(api.server.swagger().paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    route: `${method.toUpperCase()} ${path}`,
  })),
);
const listRoutes = (predicate) => operations.filter(predicate).map(({ route }) => route);

/** Signs up a user with a team and a session, and returns a function that calls `route` as that user. */
async function createRouteCaller(route) {
  const [method, path] = route.split(' ');
  const { owner, team } = await createTeam(api);
  const { body } = await owner.request('POST', '/sessions/start', { ...start, id: randomUUID() });
  const existingId = path.startsWith('/sessions') ? body.session.id : team.id;

  return ({ payload, parameter = existingId, query = '' }) =>
    api.server.inject({
      method,
      url: path.replaceAll(/{\w+}/g, parameter) + query,
      headers: {
        authorization: `Bearer ${owner.accessToken}`,
        ...(payload !== undefined && { 'content-type': 'application/json' }),
      },
      payload,
      // Keeps the rate limit per address from answering in place of the route.
      remoteAddress: `127.0.1.${randomInt(256)}`,
    });
}

function isClientError(reply) {
  const { statusCode } = reply;
  return statusCode >= 400 && statusCode < 500 && errorReplySchema.safeParse(reply.json()).success;
}

describe.each(listRoutes(({ requestBody }) => requestBody))('%s', (route) => {
  it('answers no bad field with a server error', async () => {
    const callRoute = await createRouteCaller(route);

    for (const payload of listBadVariants(BODIES[route], 10).map(serializeBody)) {
      expect((await callRoute({ payload })).statusCode, payload.slice(0, 300)).toBeLessThan(500);
    }
  });

  it('refuses a body that is malformed, oversize or of another type', async () => {
    const callRoute = await createRouteCaller(route);
    const oversizeBody = { ...BODIES[route], padding: 'x'.repeat(6_000_000) };
    const payloads = [...EDGE_VALUES, oversizeBody].map(serializeBody);

    for (const payload of [...payloads, '', '{"a":', '{"__proto__":{}}']) {
      expect(isClientError(await callRoute({ payload })), payload?.slice(0, 300)).toBe(true);
    }
  });
});

it.each(listRoutes(({ parameters }) => parameters))('%s refuses a bad parameter', async (route) => {
  const callRoute = await createRouteCaller(route);
  const payload = serializeBody(BODIES[route]);

  for (const parameter of [...BAD_URL_PARTS, randomUUID()]) {
    const reply = await callRoute({ payload, parameter, query: `?since=${parameter}` });
    expect(isClientError(reply), parameter.slice(0, 40)).toBe(true);
  }
});

it.each(listRoutes(({ requestBody, parameters }) => !requestBody && !parameters))(
  '%s answers unexpected input without a server error',
  async (route) => {
    const callRoute = await createRouteCaller(route);

    const reply = await callRoute({ payload: serializeBody(EDGE_VALUES), query: '?since=%00' });

    expect(reply.statusCode).toBeLessThan(500);
  },
);

it('accepts a JSON content type on a request without a body', async () => {
  const callRoute = await createRouteCaller('POST /auth/signout');

  expect((await callRoute({ payload: '' })).statusCode).toBe(204);
});
