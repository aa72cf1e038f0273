import { describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../../test/testServer';
import { findMailedCode, verifyEmail } from '../../../../test/verifyEmail';

const api = await startTestServer();

const postCodeRequest = (user) => user.request('POST', '/auth/email-verification');
const postCode = (user, code) => user.request('POST', '/auth/email-verification/confirm', { code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function signUpAndRequestCode() {
  const user = await api.signUp();
  await postCodeRequest(user);
  return { user, code: findMailedCode(api.mailer.sentMessages, user.profile.email) };
}

function postWrongCodes(user, code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postCode(user, getWrongCode(code))),
  );
}

describe('confirming an address', () => {
  it('delivers the verified profile in the next pull', async () => {
    const user = await api.signUp();
    const { cursor } = await user.pull();

    await verifyEmail(api, user);

    expect((await user.pull(cursor)).changes).toMatchObject([
      { table: 'profile', row: { emailVerified: true } },
    ]);
  });

  it('accepts a code typed with spaces', async () => {
    const { user, code } = await signUpAndRequestCode();

    expect((await postCode(user, ` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(204);
  });

  it('can be repeated after a lost reply', async () => {
    const { user, code } = await signUpAndRequestCode();
    await postCode(user, code);

    expect((await postCode(user, code)).status).toBe(204);
  });

  it('refuses a wrong code', async () => {
    const { user, code } = await signUpAndRequestCode();

    expect(await postCode(user, getWrongCode(code))).toMatchObject({
      status: 400,
      body: { code: 'invalid_code' },
    });
  });

  it('refuses the code of another account', async () => {
    const { code } = await signUpAndRequestCode();

    expect((await postCode(await api.signUp(), code)).status).toBe(400);
  });

  it('accepts the code on the fifth try', async () => {
    const { user, code } = await signUpAndRequestCode();
    await postWrongCodes(user, code, 4);

    expect((await postCode(user, code)).status).toBe(204);
  });

  it('refuses the code after five wrong tries', async () => {
    const { user, code } = await signUpAndRequestCode();
    await postWrongCodes(user, code, 5);

    expect(await postCode(user, code)).toMatchObject({
      status: 410,
      body: { code: 'code_expired' },
    });
  });
});

describe('a mail failure', () => {
  const failNextMail = () =>
    vi.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

  it('is reported to the user', async () => {
    const user = await api.signUp();
    failNextMail();

    expect(await postCodeRequest(user)).toMatchObject({
      status: 503,
      body: { code: 'mail_failed' },
    });
  });

  it('leaves the previous code valid', async () => {
    const { user, code } = await signUpAndRequestCode();
    failNextMail();
    await postCodeRequest(user);

    expect((await postCode(user, code)).status).toBe(204);
  });
});
