export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  testEnvironment: "../backend/tests/support/environment.js",
  testTimeout: 1_800_000,
  maxWorkers: 1,
  verbose: true,
};
