import { spawnSync } from 'node:child_process';

import { describe, expect, it, onTestFinished } from 'vitest';

import { buildSignUpRequest, startTestServer } from '../../test/testServer';
import { sendRequest } from '../../test/testUser';
import { createServer } from '../createServer';

const api = await startTestServer();

it('reports health when the database answers', async () => {
  expect((await api.request('GET', '/health')).status).toBe(200);
});

it('describes its routes in an OpenAPI document', async () => {
  const { body } = await api.request('GET', '/openapi.json');

  expect(body.paths).toHaveProperty(['/sync/push', 'post', 'requestBody']);
});

it('answers an unknown route with the error format', async () => {
  expect(await api.request('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('answers malformed JSON with 400', async () => {
  const reply = await api.server.inject({
    method: 'POST',
    url: '/auth/signin',
    headers: { 'content-type': 'application/json' },
    payload: '{"email":',
  });

  expect(reply.statusCode).toBe(400);
});

it('refuses to start without its settings, naming each', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {},
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stderr:
      'DATABASE_URL is required\nJWT_SECRET is required\nSMTP_URL is required\nMAIL_FROM is required\n',
  });
});

describe('without a database', () => {
  function createDisconnectedServer() {
    const databaseUrl = new URL(api.dependencies.databaseUrl);
    databaseUrl.pathname = 'longarc_test_missing';
    const server = createServer({ ...api.dependencies, databaseUrl: databaseUrl.href });
    onTestFinished(() => server.close());
    return server;
  }

  it('fails the health check', async () => {
    expect((await sendRequest(createDisconnectedServer(), 'GET', '/health')).status).toBe(503);
  });

  it('answers with a message that is fit to show', async () => {
    const reply = await sendRequest(
      createDisconnectedServer(),
      'POST',
      '/auth/signup',
      buildSignUpRequest(),
    );

    expect(reply.body.message).toBe('Longarc’s server is having trouble. Try again in a moment.');
  });
});
