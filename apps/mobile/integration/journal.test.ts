import { randomUUID } from 'node:crypto';

import { startTestServer } from '@longarc/server/test/testServer';
import { expect, it } from 'vitest';

import { listJournalEntries, saveJournalEntry } from '@/data/repositories/journal';

import { signInTwoDevices } from './testDevice';

const api = await startTestServer();

function saveEntry(device, target, draft) {
  return device.store.write((transaction) =>
    saveJournalEntry(transaction, { target, draft, draftKey: 'new' }),
  );
}

function saveEntryOffline(device, target, draft) {
  device.disconnect();
  return saveEntry(device, target, draft);
}

async function reconnectAndListEntries(phone, tablet) {
  await phone.reconnect();
  await tablet.reconnect();
  await phone.syncNow();
  return Promise.all(
    [phone, tablet].map(({ store }) =>
      store.read((context) => listJournalEntries(context, '', 60)),
    ),
  );
}

it.each(['daily', 'weekly'])(
  'keeps both %s texts that two offline devices wrote for one date',
  async (type) => {
    const { phone, tablet } = await signInTwoDevices(api);
    await saveEntryOffline(
      phone,
      { id: randomUUID(), type, date: '2027-01-11' },
      { text: 'From the phone' },
    );
    await saveEntryOffline(
      tablet,
      { id: randomUUID(), type, date: '2027-01-11' },
      { text: 'From the tablet' },
    );

    for (const entries of await reconnectAndListEntries(phone, tablet)) {
      expect(entries.map(({ text }) => text).sort()).toEqual(['From the phone', 'From the tablet']);
    }
  },
);

it('merges a rating from one device with text from another', async () => {
  const { phone, tablet } = await signInTwoDevices(api);
  const target = { id: randomUUID(), type: 'daily', date: '2027-01-11' };
  await saveEntry(phone, target, { text: 'First words' });
  await phone.syncNow();
  await tablet.syncNow();
  await saveEntryOffline(phone, target, { text: 'Better words' });
  await saveEntryOffline(tablet, target, { energy: 4 });

  for (const entries of await reconnectAndListEntries(phone, tablet)) {
    expect(entries).toMatchObject([{ text: 'Better words', energy: 4 }]);
  }
});
