const { fork } = require("node:child_process");
const Environment = require("../../../backend/tests/support/environment.js").default;

let backendProcess;

/** A React Native preset cannot load the backend. It has a process of its own, which serves one test file after another. */
function standInProcess() {
  backendProcess ??= fork(require.resolve("../../../backend/tests/support/standInProcess.js"), { execArgv: [] });
  backendProcess.unref();
  backendProcess.channel.unref();
  return backendProcess;
}

module.exports = class extends Environment {
  // As in React Native's own environment.
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    this.global.standInProcess = standInProcess;
  }
};
