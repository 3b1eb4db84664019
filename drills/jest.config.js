export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  testEnvironment: "../backend/tests/support/environment.js",
  testTimeout: 900_000,
  maxWorkers: 1,
  verbose: true,
};
