const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * A trial server on the shop's network has no certificate, and Android cannot allow plain HTTP by address range.
 * So the build allows it, and Sign in accepts an http:// address only on a private network.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:usesCleartextTraffic"] = "true";
    return mod;
  });
