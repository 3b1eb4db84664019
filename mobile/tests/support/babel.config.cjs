const DRAWN = /node_modules|src[\\/](screens|components|navigation)[\\/]/;

// As in Metro, what these import is run when it is first used. A test file then loads only the screens that it opens.
module.exports = {
  extends: require.resolve("../../babel.config.cjs"),
  overrides: [{ test: DRAWN, presets: [["babel-preset-expo", { lazyImports: () => true }]] }],
};
