import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './native/firebase.js';
import reasons from './native/reasons.json';
import palette from './src/theme/palette.json';

const id = process.env.APP_ID ?? 'org.govproc.app';

// Shared procedures and the QR of a signature link to the directory's own host.
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_BASE_URL ?? '')?.[1];

const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'Health',
];
const SYSTEM_USES = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...COLLECTED, ...(firebaseFiles ? ['CrashData'] : [])].map(
    (kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: kind !== 'CrashData',
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    }),
  ),
  NSPrivacyAccessedAPITypes: Object.entries(SYSTEM_USES).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

export default {
  name: 'Government Procedures',
  slug: 'govproc',
  version: '0.3.0',
  scheme: 'govproc',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: reasons.en },
    es: { ios: reasons.es, android: { app_name: 'Trámites Públicos' } },
  },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: {
      // expo-calendar stops at launch without its reminders strings, used or not.
      ...reasons.en,
      // Crashlytics would otherwise also count sessions, which is analytics.
      FirebaseSessionsEnabled: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests,
  },
  android: {
    package: id,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: palette.light.brand,
    },
    allowBackup: false,
    // Libraries bring these in through their own manifests.
    blockedPermissions: [
      ...[
        'ACCESS_BACKGROUND_LOCATION',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'READ_CALENDAR',
        'WRITE_CALENDAR',
      ].map((name) => `android.permission.${name}`),
      'com.google.android.gms.permission.AD_ID',
    ],
    googleServicesFile: firebaseFiles?.android,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/procedure', '/invitation', '/verify'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    predictiveBackGestureEnabled: false,
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  // Plugins change the native projects from last to first, so ours have the last word.
  plugins: [
    './native/with-privacy',
    './native/with-room-for-catalogs',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: palette.light.page,
        dark: { backgroundColor: palette.dark.page },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        ios: firebaseFiles
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/mark.png', color: palette.light.brand }],
    'expo-background-task',
    'expo-calendar',
    'expo-local-authentication',
    'expo-secure-store',
    ...(firebaseFiles
      ? ([
          ['@react-native-firebase/app', { ios: { disableSPM: true } }],
          '@react-native-firebase/crashlytics',
        ] satisfies ExpoConfig['plugins'])
      : []),
  ],
  extra: { crashReports: firebaseFiles !== undefined },
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
