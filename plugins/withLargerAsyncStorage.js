const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size on Android from 6 MB, which a large import would exceed. */
module.exports = function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradleConfig;
  });
};
