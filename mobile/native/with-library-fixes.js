const { readFileSync, writeFileSync } = require('node:fs');
const {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

/** Android's default of 6 MB would not hold a large catalog beside its next version. */
const withRoomForCatalogs = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });

/** react-native-date-picker names a module provider that stops iOS's New Architecture at launch. */
const withWorkingDatePicker = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const path = require.resolve('react-native-date-picker/package.json');
      const manifest = JSON.parse(readFileSync(path, 'utf8'));
      if (manifest.codegenConfig.ios.modulesProvider) {
        delete manifest.codegenConfig.ios.modulesProvider;
        writeFileSync(path, JSON.stringify(manifest, null, 2));
      }
      return mod;
    },
  ]);

module.exports = (config) => withPlugins(config, [withRoomForCatalogs, withWorkingDatePicker]);
