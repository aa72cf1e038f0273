import { once } from 'node:events';

import { buildTask } from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import { openEventSocket } from '../../../../test/eventSocket';
import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

it('tells a connected device to pull after a push', async () => {
  const user = await api.signUp();
  const socket = await openEventSocket(api.url, user);

  const [[message]] = await Promise.all([
    once(socket, 'message'),
    user.pushRow('task', buildTask()),
  ]);

  expect(String(message)).toBe('pull');
});

it('refuses a socket without a valid token', async () => {
  await expect(openEventSocket(api.url, { accessToken: 'invalid' })).rejects.toThrow('401');
});

it('closes the socket of a revoked sign-in', async () => {
  const user = await api.signUp();
  const socket = await openEventSocket(api.url, user);

  const [[closeCode]] = await Promise.all([
    once(socket, 'close'),
    user.request('POST', '/auth/signout'),
  ]);

  expect(closeCode).toBe(1008);
});
