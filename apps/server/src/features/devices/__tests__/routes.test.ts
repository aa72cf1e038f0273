import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const findDeviceToken = (token) => api.server.prisma.deviceToken.findUnique({ where: { token } });

it('moves a device token to the account that registered it last', async () => {
  const [firstUser, secondUser] = [await api.signUp(), await api.signUp()];
  await firstUser.request('PUT', '/devices', { token: 'shared-device', platform: 'ios' });

  await secondUser.request('PUT', '/devices', { token: 'shared-device', platform: 'ios' });

  expect(await findDeviceToken('shared-device')).toMatchObject({ userId: secondUser.id });
});

it('deletes the device token at sign-out', async () => {
  const user = await api.signUp();
  await user.request('PUT', '/devices', { token: 'own-device', platform: 'android' });

  await user.request('POST', '/auth/signout');

  expect(await findDeviceToken('own-device')).toBeNull();
});
