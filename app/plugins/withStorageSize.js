const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android gives AsyncStorage 6 MB in all, too little for the items that are held offline. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
