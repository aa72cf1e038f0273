import { TextInput } from 'react-native';

import { expoSqliteStorage } from '@/platform/adapters/expoSqliteStorage';
import type { Dependencies } from '@/platform/dependencies';

import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserFileSharing } from './standIns/browserFileSharing';
import { browserNetwork } from './standIns/browserNetwork';
import { browserTokenStore } from './standIns/browserTokenStore';
import { previewAppLifecycle, previewClock } from './standIns/previewClock';
import { previewCompanionBridge } from './standIns/previewCompanionBridge';
import { previewHealthSource } from './standIns/previewHealthSource';
import { previewNotifications } from './standIns/previewNotifications';
import { previewWidgets } from './standIns/previewWidgets';

export function createPreviewDependencies(): Dependencies {
  return {
    appLifecycle: previewAppLifecycle,
    clock: previewClock,
    companion: { bridge: previewCompanionBridge, surfaces: [previewWidgets] },
    createId: () => crypto.randomUUID(),
    fileSharing: browserFileSharing,
    createPushService: previewNotifications.createPushService,
    healthSource: previewHealthSource,
    nativeControls: {
      DateTimePicker: BrowserDateTimePicker,
      SheetTextInput: TextInput,
      setColorScheme() {},
    },
    network: browserNetwork,
    notificationPermissions: previewNotifications.permissions,
    reportError: console.error,
    sqliteStorage: expoSqliteStorage,
    tokenStore: browserTokenStore,
  };
}
