export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  testEnvironment: "./support/environment.js",
  setupFilesAfterEnv: ["./support/matchers.js"],
  testTimeout: 120_000,
  maxWorkers: 2,
};
