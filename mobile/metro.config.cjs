const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web app's barcode decoder is served from our own server, like the fonts.
config.resolver.assetExts.push("wasm");

module.exports = config;
