import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Companion } from './companion';
import type { FileSharing } from './fileSharing';
import type { HealthSource } from './healthSource';
import type { NativeControls } from './nativeControls';
import type { Network } from './network';
import type { NotificationPermissions } from './notificationPermissions';
import type { PushServiceFactory } from './pushService';
import type { SqliteStorage } from './sqliteStorage';
import type { TokenStore } from './tokenStore';

/** Everything outside the app that it uses. Each entry point passes in its own implementations. */
export interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  companion: Companion;
  /** Returns a random UUID. */
  createId: () => string;
  createPushService: PushServiceFactory;
  fileSharing: FileSharing;
  healthSource: HealthSource;
  nativeControls: NativeControls;
  network: Network;
  notificationPermissions: NotificationPermissions;
  /** Receives the failures of background work, which no caller awaits. */
  reportError: (error: unknown) => void;
  sqliteStorage: SqliteStorage;
  tokenStore: TokenStore;
}
