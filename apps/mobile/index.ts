import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceDependencies } from '@/platform/adapters/createDeviceDependencies';
import { registerBackgroundRefresh } from '@/platform/adapters/registerBackgroundRefresh';
import { runBackgroundRefresh } from '@/services/backgroundRefresh';

const { App, auth } = createApp(createDeviceDependencies);

registerBackgroundRefresh(() => runBackgroundRefresh(auth));
registerRootComponent(App);
