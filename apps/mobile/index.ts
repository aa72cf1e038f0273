import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceDependencies } from '@/platform/adapters/createDeviceDependencies';
import { registerNotificationActionTask } from '@/platform/adapters/expoNotificationResponses';
import { registerBackgroundRefresh } from '@/platform/adapters/registerBackgroundRefresh';
import { runBackgroundRefresh } from '@/services/backgroundRefresh';
import { handleBackgroundResponse } from '@/services/notifications/reminderResponses';

const { App, auth } = createApp(createDeviceDependencies);

registerBackgroundRefresh(() => runBackgroundRefresh(auth));
registerNotificationActionTask((response) => handleBackgroundResponse(auth, response));
registerRootComponent(App);
