import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceDependencies } from '@/platform/adapters/createDeviceDependencies';

const { App } = createApp(createDeviceDependencies);

registerRootComponent(App);
