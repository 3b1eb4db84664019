const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "network_security_config";

/**
 * Android trusts an authority that was added by hand only if the app says so. It cannot allow plain HTTP by address
 * range, which a trial server needs, so the build allows it and Sign in accepts http:// only on a private network.
 */
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeRules(mod) {
  const folder = path.join(await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot), "xml");
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, `${NAME}.xml`), RULES);
  return mod;
}

function nameRules(mod) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:networkSecurityConfig"] = `@xml/${NAME}`;
  return mod;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ["android", writeRules]), nameRules);
