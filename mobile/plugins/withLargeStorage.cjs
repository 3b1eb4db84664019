const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** Android caps AsyncStorage at 6 MB, far less than an inventory and its catalog. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((entry) => entry.key !== key), { type: "property", key, value: "200" }];
    return mod;
  });
