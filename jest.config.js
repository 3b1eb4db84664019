import fs from "node:fs";
import os from "node:os";

const FOLDERS = ["domain", "backend", "simulation", "mobile/src"];
const CHANGES_GLOBALS = /@jest\/globals|(support\/clock|restorable)\.js|configureGlobal/;

// Jest's sandbox loads the whole backend anew for each file, so only the files that change something global get one.
const sandboxed = FOLDERS.flatMap((folder) =>
  fs.readdirSync(new URL(folder, import.meta.url), { recursive: true }).map((name) => `${folder}/${name}`),
)
  .filter((file) => file.endsWith(".test.js") && CHANGES_GLOBALS.test(fs.readFileSync(new URL(file, import.meta.url))))
  .map((file) => `**/${file.replaceAll("\\", "/")}`);

const common = { roots: FOLDERS, transform: {}, setupFiles: ["./mobile/tests/support/quiet.js"] };

export default {
  projects: [
    {
      ...common,
      testMatch: ["**/*.test.js", ...sandboxed.map((pattern) => `!${pattern}`)],
      runner: "jest-light-runner/child-process",
      setupFilesAfterEnv: ["./backend/tests/support/bareNode.js"],
    },
    { ...common, testMatch: sandboxed, testEnvironment: "./backend/tests/support/environment.js" },
  ],
  testSequencer: "./backend/tests/support/slowFirst.cjs",
  testTimeout: 120_000,
  // A worker never frees the modules of the files that it has run in a sandbox.
  workerIdleMemoryLimit: "800MB",
  // Jest keeps a core for itself, which would leave a two-core machine one worker.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
};
