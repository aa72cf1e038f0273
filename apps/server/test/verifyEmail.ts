import assert from 'node:assert/strict';

/** Returns the code in the latest of `sentMessages` that holds one for `email`. */
export function findMailedCode(sentMessages, email) {
  return sentMessages
    .filter(({ to }) => to === email)
    .map(({ text }) => /^\d{6}$/m.exec(text)?.[0])
    .findLast(Boolean);
}

/** Confirms the address of `user` through the routes, with the mailed code. */
export async function verifyEmail(api, user) {
  await user.request('POST', '/auth/email-verification');
  const code = findMailedCode(api.mailer.sentMessages, user.profile.email);
  const reply = await user.request('POST', '/auth/email-verification/confirm', { code });
  assert.equal(reply.status, 204, JSON.stringify(reply.body));
}
