import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.longarc';
const BRAND_BACKGROUND = '#0C2528';

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** Must agree with the Privacy screen and with both stores' privacy forms. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'Health',
  'Fitness',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'ProductInteraction',
];

/** Apple's reason codes for the APIs that the app and its libraries link. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** A release build must name its API, over HTTPS. `npm run dev` names the local one. */
function getApiUrl(): string {
  const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';
  if (process.env.APP_VARIANT === 'release' && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, received ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}

const config: ExpoConfig = {
  name: 'Longarc',
  slug: 'longarc',
  scheme: 'longarc',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${APP_ID}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: { NSSupportsLiveActivities: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    '@bacons/apple-targets',
    './plugins/withBackupExclusion',
    './plugins/withCompanionBridge',
    './plugins/withHomeScreenWidgets',
    './plugins/withIconShortcuts',
    'expo-background-task',
    './plugins/withHealthConnect',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Longarc reads your daily steps, active energy, mindful minutes or sleep to fill in the habits you link.',
        // App Store Connect rejects an upload without this string, even from an app that only reads.
        NSHealthUpdateUsageDescription: 'Longarc only reads health data and never writes any.',
        background: false,
      },
    ],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0C6B62' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 156, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-build-properties',
      {
        ios: { deploymentTarget: '17.0', enableSceneSupport: true },
        android: { minSdkVersion: 26 },
      },
    ],
  ],
  extra: { apiUrl: getApiUrl(), eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
