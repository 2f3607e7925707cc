const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android before 9 allows plain HTTP unless told otherwise. A debug build overrides this. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifest;
  });
