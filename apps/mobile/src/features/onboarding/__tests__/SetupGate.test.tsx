import { buildLifeArea } from '@longarc/core/test/builders';
import { createErrorReply, TEST_LOGIN } from '@test/inMemoryServer';
import { renderScreen } from '@test/renderScreen';
import { createSignedInApp, createSignedOutApp } from '@test/testApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { listGoalProgress } from '@/data/repositories/goalProgress';
import { listLifeAreas } from '@/data/repositories/lifeAreas';
import { getProfile } from '@/data/repositories/profile';

import { SetupGate } from '../SetupGate';

function GatedScreen() {
  return (
    <SetupGate>
      <Text>Main screen</Text>
    </SetupGate>
  );
}

async function openOnboarding() {
  const app = await createSignedInApp();
  await renderScreen(app, GatedScreen);
  return app;
}

it('requires a life area', async () => {
  await openOnboarding();
  await pressButton('Continue');

  await pressButton('Continue');

  expect(await screen.findByText('Pick a life area, or name your own.')).toBeOnTheScreen();
});

it('saves the answers of all three pages', async () => {
  const { store } = await openOnboarding();
  await pressControl('radio', /Advanced/);
  await pressButton('Continue');
  await pressControl('checkbox', 'Health');
  await pressButton('Continue');
  await fillField('Goal name', 'Spring 10K');
  await fillField('Focus time to reach it', '20');

  await pressButton('Create goal');

  await screen.findByText('Main screen');
  expect(await store.read(getProfile)).toMatchObject({ mode: 'advanced' });
  expect(await store.read((context) => listGoalProgress(context, 'active'))).toMatchObject([
    { title: 'Spring 10K', targetMinutes: 1_200, lifeAreaName: 'Health' },
  ]);
});

it('saves a life area that was typed but not added', async () => {
  const { store } = await openOnboarding();
  await pressButton('Continue');
  await fillField('Life area name', 'Languages');
  await pressButton('Continue');

  await pressButton('Skip for now');

  await screen.findByText('Main screen');
  expect(await store.read(listLifeAreas)).toMatchObject([{ name: 'Languages', color: 'coral' }]);
});

it('opens an existing account after a failed first pull is retried', async () => {
  const app = createSignedOutApp();
  const { server, auth } = app;
  const handlePull = server.routes['GET /sync/pull'];
  server.addChange('lifeArea', buildLifeArea());
  server.routes['GET /sync/pull'] = () => createErrorReply(503, 'unavailable');
  // In the background the sync client does not retry by itself.
  app.dependencies.appLifecycle.setForeground(false);
  await auth.signIn(TEST_LOGIN);
  const { account } = auth.state.getState();
  await expect(account.sync.syncNow()).rejects.toThrow();
  await renderScreen({ ...app, account }, GatedScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' }, { timeout: 5_000 });
  server.routes['GET /sync/pull'] = handlePull;

  await userEvent.press(retryButton);

  expect(await screen.findByText('Main screen')).toBeOnTheScreen();
});
