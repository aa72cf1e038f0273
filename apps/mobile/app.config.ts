import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.longarc';
const BRAND_BACKGROUND = '#0C2528';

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
  },
  android: {
    package: APP_ID,
    allowBackup: false,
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
    './plugins/withCompanionBridge',
    'expo-background-task',
    './plugins/withHealthConnect',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Longarc reads your daily steps, active energy, mindful minutes or sleep to fill in the habits you link.',
        NSHealthUpdateUsageDescription: false,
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
  extra: { apiUrl: getApiUrl() },
};

export default config;
