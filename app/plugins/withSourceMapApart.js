const { withXcodeProject } = require('expo/config-plugins');

/** Unless Xcode is given a place for the source map, Hermes leaves 1.2 MB of line tables in the app. */
module.exports = (config) =>
  withXcodeProject(config, (xcode) => {
    xcode.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return xcode;
  });
