import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Dependencies } from '../dependencies';
import type { NativeControls } from '../nativeControls';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceClock } from './deviceClock';
import { deviceCompanion } from './deviceCompanion';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceHealthSource } from './deviceHealthSource';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceNetwork } from './deviceNetwork';
import { deviceNotificationPermissions } from './deviceNotificationPermissions';
import { createExpoPushService } from './expoPushService';
import { expoSqliteStorage } from './expoSqliteStorage';
import { secureTokenStore } from './secureTokenStore';

export function createDeviceDependencies(): Dependencies {
  return {
    appLifecycle: deviceAppLifecycle,
    clock: deviceClock,
    companion: deviceCompanion,
    createId: randomUUID,
    fileSharing: deviceFileSharing,
    createPushService: createExpoPushService,
    healthSource: deviceHealthSource,
    nativeControls: {
      DateTimePicker: DeviceDateTimePicker,
      // Its ref is a TextInput, which the library types as gesture-handler's wrapper of one.
      SheetTextInput: BottomSheetTextInput as NativeControls['SheetTextInput'],
      setColorScheme: Appearance.setColorScheme,
    },
    network: deviceNetwork,
    notificationPermissions: deviceNotificationPermissions,
    reportError: console.error,
    sqliteStorage: expoSqliteStorage,
    tokenStore: secureTokenStore,
  };
}
