const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The offline map's tiles and glyphs.
config.resolver.assetExts.push('mbtiles', 'pbf');

module.exports = config;
