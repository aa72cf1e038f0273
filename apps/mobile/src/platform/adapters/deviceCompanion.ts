import type { Companion } from '../companion';
import { nativeCompanionBridge } from './nativeCompanionBridge';

// Android resolves deviceCompanion.android.ts, so each bundle holds only its own native modules.
export const deviceCompanion: Companion = { bridge: nativeCompanionBridge, surfaces: [] };
