const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Serves the barcode decoder as a file, as it does fonts and pictures.
config.resolver.assetExts.push('wasm');

module.exports = config;
