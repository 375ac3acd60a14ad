const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage refuses writes past 6 MB in all, which is under 20,000 saved files. */
module.exports = function withRecordStoreCap(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
