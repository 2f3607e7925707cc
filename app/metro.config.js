const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel compiles imports, as in a bare React Native app. Expo's own transform wraps every export in
// a getter, which adds 230 kB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');
// Paper is given Ionicons, yet takes this optional set, with its 1.3 MB font, wherever it can find it.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/].*MaterialCommunityIcons/);

module.exports = config;
