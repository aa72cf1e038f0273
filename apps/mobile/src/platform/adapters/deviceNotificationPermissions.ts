import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';

import type { NotificationAccess, NotificationPermissions } from '../notificationPermissions';

export const deviceNotificationPermissions: NotificationPermissions = {
  getAccess: async () => ({
    permission: await getPermission(),
    canScheduleExactAlarms: await canScheduleExactAlarms(),
  }),
  async requestPermission() {
    await requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
};

async function getPermission(): Promise<NotificationAccess['permission']> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first request too.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
