const SHIPPED_AS_SOURCE =
  'react-native|@react-native|expo|@expo|@react-navigation|nativewind|@gorhom|@noble|@orama|gifted-charts|standard-navigation';

module.exports = {
  globalSetup: './src/testing/before-all.js',
  globalTeardown: './src/testing/stop-server.js',
  // The app, like any on a phone, keeps timers and sockets until its process ends.
  forceExit: true,
  testTimeout: 240_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/set-up.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/no-styles.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE}))`],
  })),
};
