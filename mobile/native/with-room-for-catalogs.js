const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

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

module.exports = withRoomForCatalogs;
