const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web app's barcode decoder is served from our own server, like the fonts.
config.resolver.assetExts.push("wasm");

// A module is run when it is first used, so the app starts without running every screen's libraries.
// Work that must happen at start therefore belongs in actions/start.js, and not at the top of a module.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
