import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/features/navigation/AppProviders';
import type { Dependencies } from '@/platform/dependencies';
import { createAuthService } from '@/services/auth/authService';
import { loadSnapshot } from '@/services/companion/loadSnapshot';
import { runSurfaceAction } from '@/services/companion/runSurfaceAction';

const routeModules = require.context('./app', true, /\.tsx$/);

/** Creates the root component, and the auth service through which background tasks reach the account. */
export function createApp(createDependencies: () => Dependencies) {
  const dependencies = createDependencies();
  const runtime = { dependencies, auth: createAuthService(dependencies) };
  preventAutoHideAsync().catch(dependencies.reportError);
  for (const surface of dependencies.companion.surfaces) {
    surface.registerActionHandler(
      (action) => runSurfaceAction(runtime.auth, action),
      () => loadSnapshot(runtime.auth),
    );
  }

  function App() {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeModules} />
      </AppProviders>
    );
  }
  return { App, auth: runtime.auth };
}
