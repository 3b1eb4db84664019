export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  runner: "jest-light-runner/child-process",
  setupFilesAfterEnv: ["../backend/tests/support/bareNode.js", "./support/matchers.js"],
  testSequencer: "../backend/tests/support/slowFirst.cjs",
  maxWorkers: 2,
  // The shared server and browser last as long as the process.
  forceExit: true,
};
