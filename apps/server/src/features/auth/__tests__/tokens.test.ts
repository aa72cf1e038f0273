import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const postRefresh = ({ refreshToken }) => api.request('POST', '/auth/refresh', { refreshToken });

describe('access tokens', () => {
  it('are required', async () => {
    expect((await api.request('GET', '/sync/pull')).status).toBe(401);
  });

  it('expire after 15 minutes', async () => {
    const user = await api.signUp();

    api.clock.advanceSeconds(901);

    expect((await user.request('GET', '/sync/pull')).status).toBe(401);
  });

  it('stop working at sign-out', async () => {
    const user = await api.signUp();

    await user.request('POST', '/auth/signout');

    expect((await user.request('GET', '/sync/pull')).status).toBe(401);
  });
});

describe('refresh tokens', () => {
  it('stay valid when the reply is lost', async () => {
    const user = await api.signUp();
    await postRefresh(user);

    expect((await postRefresh(user)).status).toBe(200);
  });

  it('keep the first of two overlapping successors valid', async () => {
    const user = await api.signUp();
    const firstReply = await postRefresh(user);
    await postRefresh(user);

    expect((await postRefresh(firstReply.body)).status).toBe(200);
  });

  it('stop working once a successor is used', async () => {
    const user = await api.signUp();
    await postRefresh((await postRefresh(user)).body);

    expect((await postRefresh(user)).status).toBe(401);
  });
});

describe('companion tokens', () => {
  it('rotate without affecting the phone’s tokens', async () => {
    const user = await api.signUp();
    const companionReply = await user.request('POST', '/auth/companion-tokens');
    await postRefresh((await postRefresh(companionReply.body)).body);

    expect((await postRefresh(user)).status).toBe(200);
  });

  it('are revoked when the phone signs out', async () => {
    const user = await api.signUp();
    const companionReply = await user.request('POST', '/auth/companion-tokens');

    await user.request('POST', '/auth/signout');

    expect((await postRefresh(companionReply.body)).status).toBe(401);
  });
});
