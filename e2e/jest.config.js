export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  setupFilesAfterEnv: ["./support/matchers.js"],
  testTimeout: 120_000,
  maxWorkers: 2,
};
