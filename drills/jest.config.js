export default {
  testMatch: ["**/*.test.js"],
  transform: {},
  testTimeout: 900_000,
  maxWorkers: 1,
  verbose: true,
};
