const { createTransformer } = require("babel-jest").default;

const compiled = new Map();

/** Babel, run once for both platforms. Only a file that names EXPO_OS compiles differently for each. */
exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    ...babel,
    process(source, file, ...rest) {
      if (source.includes("EXPO_OS")) return babel.process(source, file, ...rest);
      if (compiled.get(file)?.source !== source)
        compiled.set(file, { source, ...babel.process(source, file, ...rest) });
      return compiled.get(file);
    },
  };
};
