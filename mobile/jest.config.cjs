const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUp.js"],
  transform: {
    "\\.[cm]?[jt]sx?$": [
      "babel-jest",
      { configFile: `${__dirname}/babel.config.cjs`, caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  // The presets have no XMLHttpRequest, so the stand-in is reached by Node's own HTTP.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  // These ship as ES modules or with JSX.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|uuid|standard-navigation))",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000, maxWorkers: 2 };
