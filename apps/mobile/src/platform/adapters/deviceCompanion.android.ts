import type { Companion } from '../companion';
import { ongoingNotification } from './ongoingNotification';

export const deviceCompanion: Companion = { bridge: null, surfaces: [ongoingNotification] };
