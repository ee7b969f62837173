// Expo transpiles only this file. The hook lets it import the TypeScript in plugins/ and src/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { HEALTH_CONNECT_PERMISSIONS } from './src/health/health-connect/manifestPermissions';
import { getLanguageTag, LANGUAGE_CODES } from './src/i18n/languages';
import { native } from './src/i18n/locales/en/native';
import { COLORS } from './src/theme/tokens';

const APP_ID = 'app.vitalume';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const exportComplianceCode = process.env.EXPORT_COMPLIANCE_CODE;

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  buildNumber,
  deploymentTarget: '17.0',
  supportsTablet: true,
  infoPlist: {
    // The app includes its own cipher. Without a code, App Store Connect asks about each build.
    ...(exportComplianceCode && {
      ITSAppUsesNonExemptEncryption: true,
      ITSEncryptionExportComplianceCode: exportComplianceCode,
    }),
    BGTaskSchedulerPermittedIdentifiers: ['app.vitalume.refresh'],
    UIBackgroundModes: ['fetch'],
    // A local hub serves plain http under any name (hub.lan, a Tailscale address), which
    // NSAllowsLocalNetworking does not cover. iOS ignores this key when that one is also present.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    NSLocalNetworkUsageDescription: native.localNetworkUsage,
  },
  // CocoaPods adds the required-reason APIs that the dependencies declare.
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: Number(buildNumber),
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon-foreground.png',
    backgroundImage: './assets/adaptive-icon-background.png',
    monochromeImage: './assets/adaptive-icon-monochrome.png',
  },
  permissions: HEALTH_CONNECT_PERMISSIONS,
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  'expo-background-task',
  ['expo-dev-client', { addGeneratedScheme: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-localization',
    { supportedLocales: { ios: LANGUAGE_CODES.map(getLanguageTag), android: LANGUAGE_CODES } },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: COLORS.light.background,
      dark: { backgroundColor: COLORS.dark.background },
    },
  ],
  ['expo-build-properties', { android: { minSdkVersion: 28 }, ios: { enableSceneSupport: true } }],
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription: native.healthReadUsage,
      NSHealthUpdateUsageDescription: native.healthWriteUsage,
      background: true,
    },
  ],
  'react-native-health-connect',
  '@bacons/apple-targets',
  './plugins/withAndroidResources.ts',
  './plugins/withAppIntents.ts',
  './plugins/withBackgroundLaunch.ts',
  './plugins/withLocalNotifications.ts',
  './plugins/withNetworkSecurityConfig.ts',
  './plugins/withStaticShortcuts.ts',
  './plugins/withStringCatalogs.ts',
  './plugins/withWatchIcons.ts',
  './plugins/withWearApp.ts',
  './plugins/withoutHttpCache.ts',
];

const config: ExpoConfig = {
  name: 'Vitalume',
  slug: 'vitalume',
  scheme: 'vitalume',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios,
  android,
  plugins,
};

export default config;
