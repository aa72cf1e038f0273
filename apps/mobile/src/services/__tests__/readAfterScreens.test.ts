import { createSignedInApp } from '@test/testApp';

import { readAfterScreens } from '../readAfterScreens';

it('runs after a read that is requested later in the same tick', async () => {
  const { account } = await createSignedInApp();
  const readOrder = [];

  await Promise.all([
    readAfterScreens(account, async () => readOrder.push('service')),
    account.store.read(async () => readOrder.push('screen')),
  ]);

  expect(readOrder).toEqual(['screen', 'service']);
});
