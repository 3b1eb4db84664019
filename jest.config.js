export default {
  roots: ["domain", "backend", "simulation"],
  testMatch: ["**/*.test.js"],
  transform: {},
  testTimeout: 120_000,
};
