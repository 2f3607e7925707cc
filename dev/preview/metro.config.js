const app = require('@pindocket/app/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The journeys run on code that is compiled as the phone's is.
config.transformer.getTransformOptions = app.transformer.getTransformOptions;
config.transformer.babelTransformerPath = app.transformer.babelTransformerPath;
config.resolver.blockList = app.resolver.blockList;
// Serves the barcode decoder as a file, as it does fonts and pictures.
config.resolver.assetExts.push('wasm');

module.exports = config;
