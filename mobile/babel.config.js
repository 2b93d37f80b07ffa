const { existsSync, readFileSync } = require('node:fs');

const isOurs = (file = '') => !file.includes('node_modules');

// The worklets plugin doubles the time to compile a file, so it skips those that cannot need it.
const mayHoldWorklets = (file) =>
  !isOurs(file) &&
  existsSync(file) &&
  /worklet|reanimated|gesture/i.test(file + readFileSync(file, 'utf8'));

const expo = (options) => ['babel-preset-expo', { worklets: false, reanimated: false, ...options }];

module.exports = (api) => ({
  presets: [expo()],
  // Metro handles import() itself; Jest does not.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
  overrides: [
    // Only our own code has class names. nativewind's preset brings the worklets plugin with it.
    { test: isOurs, presets: [expo({ jsxImportSource: 'nativewind' }), 'nativewind/babel'] },
    { test: mayHoldWorklets, plugins: ['react-native-worklets/plugin'] },
  ],
});
