import { TEST_CODE } from '@test/inMemoryServer';
import { renderRoutes, renderScreen } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { pressButton, pressControl } from '@test/userActions';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getProfile } from '@/data/repositories/profile';
import { insertRow } from '@/data/repositories/rows';

import { ConfirmEmailSheet } from '../../account/ConfirmEmailSheet';
import { DeleteAccountScreen } from '../../account/DeleteAccountScreen';
import { TabScreen } from '../../navigation/TabScreen';
import { SyncScreen } from '../../sync/SyncScreen';
import { SettingsScreen } from '../SettingsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const Tab = () => <TabScreen title="Today" />;

function insertTask({ store }, values) {
  return store.write((transaction) => insertRow(transaction, 'task', values));
}

describe('Settings', () => {
  it('syncs a change of mode as that field alone', async () => {
    const app = await createSignedInApp();
    await renderScreen(app, SettingsScreen);

    await pressControl('radio', 'Advanced');
    await act(app.account.sync.syncNow);

    expect(app.server.pushedChanges).toMatchObject([
      { row: { mode: 'advanced' }, changedFields: ['mode'] },
    ]);
  });

  it('names the unsynced count before signing out', async () => {
    const app = await createSignedInApp();
    app.dependencies.network.setConnected(false);
    await insertTask(app, { title: 'First' });
    await insertTask(app, { title: 'Second' });
    await renderScreen(app, SettingsScreen);

    await pressButton('Sign out');

    expect(await screen.findByText('2 changes haven’t synced')).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  async function openRejectedChanges() {
    const app = await createSignedInApp();
    app.server.routes['POST /sync/push'] = () => ({
      status: 200,
      body: { rejected: [{ index: 0, code: 'not_found', message: 'You left this team.' }] },
    });
    await insertTask(app, { title: 'Draft the brief', notes: 'Ask Kai first' });
    await app.account.sync.syncNow();
    await renderRoutes(app, { index: Tab, 'settings/sync': SyncScreen });
    await pressButton(/1 change couldn’t sync/);
  }

  it('has its text copied', async () => {
    await openRejectedChanges();

    await pressButton('Copy text of Draft the brief');

    expect(setStringAsync).toHaveBeenCalledWith('Draft the brief\n\nAsk Kai first');
  });

  it('returns when its dismissal is undone', async () => {
    await openRejectedChanges();
    await pressButton('Dismiss Draft the brief');
    await waitFor(() => expect(screen.queryByText('You left this team.')).not.toBeOnTheScreen());

    await pressButton('Undo');

    expect(await screen.findByText('You left this team.')).toBeOnTheScreen();
  });
});

describe('the offer to switch time zone', () => {
  async function renderAfterTravel() {
    const app = await createSignedInApp();
    await renderScreen(app, Tab);
    await act(async () => {
      app.dependencies.appLifecycle.setForeground(false);
      app.clock.getTimeZone = () => 'Asia/Tokyo';
      app.dependencies.appLifecycle.setForeground(true);
      await app.account.sync.syncNow();
    });
    return app;
  }

  it.each([
    { answer: 'Use Tokyo', expectedTimeZone: 'Asia/Tokyo' },
    { answer: 'Keep UTC', expectedTimeZone: 'UTC' },
  ])('ends with "$answer"', async ({ answer, expectedTimeZone }) => {
    const app = await renderAfterTravel();

    await pressButton(answer);

    await waitFor(() =>
      expect(screen.queryByText('This phone is on Tokyo time')).not.toBeOnTheScreen(),
    );
    expect((await app.store.read(getProfile)).timezone).toBe(expectedTimeZone);
  });
});

it('confirms the address with a code pasted after a wrong one', async () => {
  const onClose = jest.fn();
  await renderScreen(await createSignedInApp(), () => <ConfirmEmailSheet onClose={onClose} />);
  await screen.findByText(/We sent a code/);

  await userEvent.paste(screen.getByLabelText('Code'), '111111');
  await screen.findByText('That code doesn’t match.');
  await userEvent.paste(screen.getByLabelText('Code'), `111111 ${TEST_CODE}`);

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('explains a wrong password when deleting the account', async () => {
  await renderScreen(await createSignedInApp(), DeleteAccountScreen);

  await userEvent.paste(screen.getByLabelText('Password'), 'forgotten');
  await pressButton('Delete my account');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
