import { expect, it } from 'vitest';

import { buildSignUpRequest, startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const postSignUp = (overrides?) =>
  api.request('POST', '/auth/signup', buildSignUpRequest(overrides));

it('creates an account in Basic mode', async () => {
  const reply = await postSignUp({ email: 'noor@example.com', timezone: 'Europe/London' });

  expect(reply).toMatchObject({
    status: 201,
    body: {
      profile: {
        email: 'noor@example.com',
        displayName: 'Noor',
        mode: 'basic',
        timezone: 'Europe/London',
      },
    },
  });
});

it('creates the three built-in presets', async () => {
  const user = await api.signUp();

  expect(await user.pullRows('preset')).toMatchObject([
    { name: 'Deep work', durationMin: 50, builtIn: true },
    { name: 'Creative', durationMin: 30, builtIn: true },
    { name: 'Quick admin', durationMin: 15, builtIn: true },
  ]);
});

it('hashes the password with Argon2id', async () => {
  const { id } = await api.signUp();

  const user = await api.server.prisma.user.findUnique({ where: { id } });

  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
});

it('refuses an unconfirmed age', async () => {
  expect(await postSignUp({ ageConfirmed: false })).toMatchObject({
    status: 400,
    body: { message: 'Confirm your age to create an account.' },
  });
});

it('refuses the first box alone where the minimum age is higher, naming the age', async () => {
  expect(await postSignUp({ country: 'DE' })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('at least 16') },
  });
});

it('accepts a confirmed higher minimum age', async () => {
  expect((await postSignUp({ country: 'DE', confirmedAge: 16 })).status).toBe(201);
});

it('refuses a taken address in any letter case', async () => {
  await postSignUp({ email: 'kai@example.com' });

  expect(await postSignUp({ email: 'Kai@Example.com' })).toMatchObject({
    status: 409,
    body: { code: 'email_taken' },
  });
});

it('admits 30 people from one network at once', async () => {
  const replies = await Promise.all(Array.from({ length: 30 }, () => postSignUp()));

  expect(replies.filter(({ status }) => status === 201)).toHaveLength(30);
});

it('derives the display name from the words of the address', async () => {
  const user = await api.signUp({ email: 'maya.okafor+uni@example.com', displayName: undefined });

  expect(user.profile.displayName).toBe('Maya Okafor');
});
