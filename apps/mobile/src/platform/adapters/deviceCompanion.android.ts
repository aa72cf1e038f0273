import type { Companion } from '../companion';
import { androidWidgets, pinAndroidWidget } from './androidWidgets';
import { ongoingNotification } from './ongoingNotification';

export const deviceCompanion: Companion = {
  bridge: null,
  surfaces: [ongoingNotification, androidWidgets],
  pinWidget: pinAndroidWidget,
};
