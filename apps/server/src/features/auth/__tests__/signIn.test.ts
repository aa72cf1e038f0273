import { expect, it } from 'vitest';

import { startTestServer, TEST_PASSWORD } from '../../../../test/testServer';

const api = await startTestServer();

const postSignIn = (email, password = TEST_PASSWORD) =>
  api.request('POST', '/auth/signin', { email, password });

async function exhaustAttempts(email) {
  for (let attempt = 0; attempt < 10; attempt += 1) await postSignIn(email, 'wrong password');
}

it('ignores the case and surrounding spaces of the address', async () => {
  const user = await api.signUp({ email: 'sam@example.com' });

  expect((await postSignIn(' Sam@Example.com ')).body.profile).toEqual(user.profile);
});

it('refuses a wrong password', async () => {
  const { profile } = await api.signUp();

  expect(await postSignIn(profile.email, 'wrong password')).toMatchObject({
    status: 401,
    body: { code: 'invalid_credentials' },
  });
});

it('answers an unknown address like a wrong password', async () => {
  expect(await postSignIn('nobody@example.com')).toMatchObject({
    status: 401,
    body: { code: 'invalid_credentials' },
  });
});

it('blocks an account after ten wrong passwords', async () => {
  const { profile } = await api.signUp();
  await exhaustAttempts(profile.email);

  expect(await postSignIn(profile.email)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
});

it('unblocks the account after 15 minutes', async () => {
  const { profile } = await api.signUp();
  await exhaustAttempts(profile.email);

  api.clock.advanceSeconds(900);

  expect((await postSignIn(profile.email)).status).toBe(200);
});
