import type { ExpoConfig } from 'expo/config';

const id = process.env.APP_ID ?? 'org.govproc.app';

export default {
  name: 'Government Procedures',
  slug: 'govproc',
  version: '0.1.0',
  scheme: 'govproc',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: id, supportsTablet: true },
  android: {
    package: id,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#176B87' },
    predictiveBackGestureEnabled: false,
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0B132B' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
