import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createPreviewDependencies } from './createPreviewDependencies';
import { PreviewFrame } from './panel/PreviewFrame';
import { SingleTabGate } from './panel/SingleTabGate';
import { cancelPressAfterDrag } from './standIns/cancelPressAfterDrag';
import { skipTime } from './standIns/previewClock';
import { setHealthAnswer } from './standIns/previewHealthSource';
import { previewNotifications } from './standIns/previewNotifications';
import { previewWidgetState } from './standIns/previewWidgets';

const { App, auth } = createApp(createPreviewDependencies);
cancelPressAfterDrag();

// The controls of the side panel, for end-to-end tests.
Object.assign(window, {
  preview: {
    skipTime,
    setHealthAnswer,
    signIn: auth.signIn,
    notifications: previewNotifications,
    widgets: previewWidgetState,
  },
});

registerRootComponent(function Preview() {
  return (
    <SingleTabGate>
      <PreviewFrame auth={auth}>
        <App />
      </PreviewFrame>
    </SingleTabGate>
  );
});
