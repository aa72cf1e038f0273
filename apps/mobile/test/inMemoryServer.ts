import { randomUUID } from 'node:crypto';

import {
  changePasswordRequestSchema,
  confirmEmailRequestSchema,
  deleteAccountRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
} from '@longarc/core/api/account';
import {
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@longarc/core/api/auth';
import { deviceRequestSchema } from '@longarc/core/api/devices';
import { startSessionRequestSchema } from '@longarc/core/api/sessions';
import { pushChangeSchema, pushRequestSchema } from '@longarc/core/api/sync';
import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import { parseRow } from '@longarc/core/sync/tables';
import { buildPreset, buildProfile, buildRunningSession } from '@longarc/core/test/builders';

export const TEST_LOGIN = { email: 'sam@example.com', password: 'correct horse battery' };
export const TEST_CODE = '042917';

export function createErrorReply(status, code, message = code, details = {}) {
  return { status, body: { code, message, ...details } };
}

function replyToCode({ code }) {
  return code === TEST_CODE
    ? { status: 204 }
    : createErrorReply(400, 'invalid_code', 'That code doesn’t match.');
}

function replyToPassword(password) {
  return password === TEST_LOGIN.password
    ? { status: 204 }
    : createErrorReply(403, 'wrong_password', 'That isn’t your current password.');
}

/**
 * The API for one account, for screen and service tests. It validates with the real schemas and
 * merges nothing: pushes are recorded, and a pull carries what `addChange` has queued.
 */
export function createInMemoryServer(profile = buildProfile()) {
  const changeLog = BUILT_IN_PRESETS.map((preset) => ({
    table: 'preset',
    row: buildPreset({ ...preset, builtIn: true }),
  }));
  const pushedChanges = [];
  const requests = [];
  const createTokens = () => ({ accessToken: randomUUID(), refreshToken: randomUUID() });

  /** Handlers by "METHOD /path". A test replaces or adds one to script a reply. */
  const routes = {
    'POST /auth/signup': ({ body }) => {
      signUpRequestSchema.parse(body);
      return { status: 201, body: { ...createTokens(), profile } };
    },
    'POST /auth/signin': ({ body }) =>
      signInRequestSchema.parse(body).password === TEST_LOGIN.password
        ? { status: 200, body: { ...createTokens(), profile } }
        : createErrorReply(401, 'invalid_credentials', 'That e-mail and password don’t match.'),
    'POST /auth/refresh': ({ body }) => {
      refreshRequestSchema.parse(body);
      return { status: 200, body: createTokens() };
    },
    'POST /auth/signout': () => ({ status: 204 }),
    'POST /auth/companion-tokens': () => ({ status: 201, body: createTokens() }),
    'POST /auth/email-verification': () => ({ status: 204 }),
    'POST /auth/email-verification/confirm': ({ body }) =>
      replyToCode(confirmEmailRequestSchema.parse(body)),
    'POST /auth/password-reset': ({ body }) => {
      resetCodeRequestSchema.parse(body);
      return { status: 204 };
    },
    'POST /auth/password-reset/confirm': ({ body }) =>
      replyToCode(resetPasswordRequestSchema.parse(body)),
    'PUT /account/password': ({ body }) =>
      replyToPassword(changePasswordRequestSchema.parse(body).currentPassword),
    'DELETE /account': ({ body }) =>
      replyToPassword(deleteAccountRequestSchema.parse(body).password),
    'PUT /devices': ({ body }) => {
      deviceRequestSchema.parse(body);
      return { status: 204 };
    },
    'POST /sessions/start': ({ body }) => ({
      status: 201,
      body: { session: buildRunningSession(startSessionRequestSchema.parse(body)) },
    }),
    'POST /sync/push': ({ body }) => {
      const changes = pushRequestSchema
        .parse(body)
        .changes.map((change) => pushChangeSchema.parse(change));
      pushedChanges.push(
        ...changes.map((change) => ({ ...change, row: parseRow(change.table, change.row) })),
      );
      return { status: 200, body: { rejected: [] } };
    },
    'GET /sync/pull': ({ query }) => ({
      status: 200,
      body: {
        changes: changeLog.slice(Number(query.get('since'))),
        removed: [],
        cursor: String(changeLog.length),
        hasMore: false,
      },
    }),
  };

  return {
    apiUrl: 'https://api.test',
    routes,
    requests,
    pushedChanges,
    addChange: (table, row) => changeLog.push({ table, row }),
    async fetch(url, { method, headers, body }) {
      const { pathname, searchParams } = new URL(url);
      const request = {
        route: `${method} ${pathname}`,
        headers,
        query: searchParams,
        body: body && JSON.parse(body),
      };
      requests.push(request);
      const reply = (await routes[request.route]?.(request)) ?? createErrorReply(404, 'not_found');
      return {
        status: reply.status,
        ok: reply.status < 400,
        headers: new Map(Object.entries(reply.headers ?? {})),
        text: async () => JSON.stringify(reply.body),
      };
    },
  };
}
