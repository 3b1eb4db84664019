const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  testEnvironment: "<rootDir>/tests/support/environment.cjs",
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUp.js"],
  transform: {
    "\\.[cm]?[jt]sx?$": [
      "<rootDir>/tests/support/transformer.cjs",
      {
        configFile: `${__dirname}/tests/support/babel.config.cjs`,
        caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
      },
    ],
  },
  // The presets have no XMLHttpRequest, so the stand-in is reached by Node's own HTTP.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  transformIgnorePatterns: [
    // These ship as ES modules or with JSX.
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|uuid|standard-navigation))",
    // These are large, and ready to run.
    "/ReactFabric-dev\\.js$|/expo/virtual/streams\\.js$",
    // These run outside the sandbox.
    "/tests/support/environment\\.",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker never frees the modules of the files that it has run.
  workerIdleMemoryLimit: "2GB",
};
