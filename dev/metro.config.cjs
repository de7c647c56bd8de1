const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser map reads the MBTiles file with the WebAssembly build of SQLite.
config.resolver.assetExts.push('wasm');

module.exports = config;
