import { describe, expect, it, vi } from 'vitest';

import { startTestServer, TEST_PASSWORD } from '../../../../test/testServer';
import { findMailedCode } from '../../../../test/verifyEmail';

const api = await startTestServer();

const NEW_PASSWORD = 'a new long password';

const postSignIn = (user, password) =>
  api.request('POST', '/auth/signin', { email: user.profile.email, password });
const postRefresh = ({ refreshToken }) => api.request('POST', '/auth/refresh', { refreshToken });
const postCodeRequest = (email) => api.request('POST', '/auth/password-reset', { email });
const postReset = (user, code, password = NEW_PASSWORD) =>
  api.request('POST', '/auth/password-reset/confirm', {
    email: user.profile.email,
    code,
    password,
  });
const putPassword = (user, currentPassword = TEST_PASSWORD) =>
  user.request('PUT', '/account/password', { currentPassword, password: NEW_PASSWORD });

async function requestResetCode({ profile }) {
  await postCodeRequest(profile.email);
  return findMailedCode(api.mailer.sentMessages, profile.email);
}

async function repeatRequest(requestCount, sendRequest) {
  for (let index = 0; index < requestCount; index += 1) await sendRequest();
}

describe('requesting a reset code', () => {
  it('answers 204 for an unknown address and sends nothing', async () => {
    expect((await postCodeRequest('nobody@example.com')).status).toBe(204);
    expect(api.mailer.sentMessages).toEqual([]);
  });

  it('answers 204 for an account when the mail server refuses the message', async () => {
    const { email } = (await api.signUp()).profile;
    vi.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    expect((await postCodeRequest(email)).status).toBe(204);
  });

  it('answers without waiting for the mail server', async () => {
    const { email } = (await api.signUp()).profile;
    vi.spyOn(api.mailer, 'send').mockReturnValueOnce(new Promise(() => {}));

    expect((await postCodeRequest(email)).status).toBe(204);
  });

  it('ignores letter case and spaces in the address', async () => {
    const { email } = (await api.signUp()).profile;

    await postCodeRequest(` ${email.toUpperCase()} `);

    expect(api.mailer.sentMessages).toMatchObject([{ to: email }]);
  });

  it('refuses the sixth request in an hour', async () => {
    await repeatRequest(5, () => postCodeRequest('hourly@example.com'));

    expect(await postCodeRequest('hourly@example.com')).toMatchObject({
      status: 429,
      headers: { 'retry-after': '3600' },
    });
  });

  it('refuses the eleventh request in a day', async () => {
    await repeatRequest(10, () => {
      api.clock.advanceSeconds(3_600);
      return postCodeRequest('daily@example.com');
    });

    expect((await postCodeRequest('daily@example.com')).body.message).toMatch('Try again tomorrow');
  });
});

describe('resetting the password', () => {
  it('replaces the old password', async () => {
    const user = await api.signUp();

    await postReset(user, await requestResetCode(user));

    expect((await postSignIn(user, NEW_PASSWORD)).status).toBe(200);
    expect((await postSignIn(user, TEST_PASSWORD)).status).toBe(401);
  });

  it('revokes every sign-in', async () => {
    const user = await api.signUp();

    await postReset(user, await requestResetCode(user));

    expect((await postRefresh(user)).status).toBe(401);
  });

  it('verifies the address', async () => {
    const user = await api.signUp();

    await postReset(user, await requestResetCode(user));

    expect((await postSignIn(user, NEW_PASSWORD)).body.profile.emailVerified).toBe(true);
  });

  it('lifts the limit on failed sign-ins', async () => {
    const user = await api.signUp();
    await repeatRequest(11, () => postSignIn(user, 'forgotten'));

    await postReset(user, await requestResetCode(user));

    expect((await postSignIn(user, NEW_PASSWORD)).status).toBe(200);
  });

  it('accepts a code only once', async () => {
    const user = await api.signUp();
    const code = await requestResetCode(user);
    await postReset(user, code);

    expect((await postReset(user, code)).status).toBe(400);
  });

  it('refuses a code after 15 minutes', async () => {
    const user = await api.signUp();
    const code = await requestResetCode(user);

    api.clock.advanceSeconds(900);

    expect((await postReset(user, code)).status).toBe(400);
  });

  it('refuses a sixth try with the same reply as an unknown address', async () => {
    const user = await api.signUp();
    const code = await requestResetCode(user);
    await repeatRequest(5, () => postReset(user, code === '000000' ? '111111' : '000000'));

    const { status, body } = await postReset({ profile: { email: 'nobody@example.com' } }, code);

    expect(await postReset(user, code)).toMatchObject({ status, body });
  });

  it('refuses a code that was mailed to confirm the address', async () => {
    const user = await api.signUp();
    await user.request('POST', '/auth/email-verification');

    const reply = await postReset(
      user,
      findMailedCode(api.mailer.sentMessages, user.profile.email),
    );

    expect(reply.body.code).toBe('invalid_code');
  });

  it('keeps the code valid when the new password is too short', async () => {
    const user = await api.signUp();
    const code = await requestResetCode(user);
    await postReset(user, code, 'short');

    expect((await postReset(user, code)).status).toBe(204);
  });
});

describe('changing the password', () => {
  it('replaces the old password', async () => {
    const user = await api.signUp();

    await putPassword(user);

    expect((await postSignIn(user, NEW_PASSWORD)).status).toBe(200);
    expect((await postSignIn(user, TEST_PASSWORD)).status).toBe(401);
  });

  it('answers 403 for a wrong current password', async () => {
    expect(await putPassword(await api.signUp(), 'forgotten')).toMatchObject({
      status: 403,
      body: { code: 'wrong_password' },
    });
  });

  it('answers 429 after ten wrong passwords', async () => {
    const user = await api.signUp();
    await repeatRequest(10, () => putPassword(user, 'forgotten'));

    expect((await putPassword(user)).status).toBe(429);
  });

  it('revokes the other sign-ins', async () => {
    const user = await api.signUp();
    const otherSignIn = await postSignIn(user, TEST_PASSWORD);

    await putPassword(user);

    expect((await postRefresh(otherSignIn.body)).status).toBe(401);
  });

  it('keeps the caller and its companion signed in', async () => {
    const user = await api.signUp();
    const companionReply = await user.request('POST', '/auth/companion-tokens');

    await putPassword(user);

    expect((await postRefresh(user)).status).toBe(200);
    expect((await postRefresh(companionReply.body)).status).toBe(200);
  });

  it('invalidates an unused reset code', async () => {
    const user = await api.signUp();
    const code = await requestResetCode(user);

    await putPassword(user);

    expect((await postReset(user, code)).status).toBe(400);
  });
});
