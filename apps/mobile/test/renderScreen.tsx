import { act, renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { TextInput, View } from 'react-native';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { AccountProviders } from '@/features/navigation/AccountProviders';
import { AppProviders } from '@/features/navigation/AppProviders';

import { addCleanup } from './cleanup';

const nativeControls = {
  setColorScheme() {},
  SheetTextInput: TextInput,
  DateTimePicker: ({ label, value, onChange }) => (
    <TextInput aria-label={label} value={value} onChangeText={onChange} />
  ),
};

/** Renders `Screen` alone, inside the providers of an app from `testApp.ts`. */
export function renderScreen(app, Screen) {
  return renderRoutes(app, { index: Screen });
}

/** Renders a stack of `screens`, an object of components by route name such as `task/[id]`. */
export async function renderRoutes({ auth, account, dependencies }, screens, initialUrl = '/') {
  function Layout() {
    const stack = (
      <View testID="stack">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    );
    return account ? (
      <AccountProviders account={account}>{stack}</AccountProviders>
    ) : (
      <OverlayProvider>{stack}</OverlayProvider>
    );
  }

  const routes = Object.entries({ _layout: Layout, index: () => null, ...screens });
  const modules = new Map(
    routes.map(([name, Component]) => [`./${name}.tsx`, { default: Component }]),
  );
  const context = Object.assign((path) => modules.get(path), { keys: () => [...modules.keys()] });

  const { unmountAsync } = await renderAsync(
    <AppProviders runtime={{ auth, dependencies: { ...dependencies, nativeControls } }}>
      <ExpoRoot context={context} location={initialUrl} />
    </AppProviders>,
  );
  addCleanup(unmountAsync);
  await screen.findByTestId('stack', { includeHiddenElements: true });
}

/** Delivers `row` as a change made on another device. */
export function receiveRow({ server, account }, table, row) {
  server.addChange(table, row);
  return act(() => account.sync.syncNow());
}
