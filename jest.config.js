import os from "node:os";

export default {
  roots: ["domain", "backend", "simulation", "mobile/src"],
  testMatch: ["**/*.test.js"],
  transform: {},
  testEnvironment: "./backend/tests/support/environment.js",
  setupFiles: ["./mobile/tests/support/quiet.js"],
  testTimeout: 120_000,
  // A worker never frees the modules of the files that it has run.
  workerIdleMemoryLimit: "800MB",
  // Jest keeps a core for itself, which would leave a two-core machine one worker.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
};
