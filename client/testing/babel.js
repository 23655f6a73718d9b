const babelJest = require("babel-jest");

const compiled = new Map();

/** Jest would compile each file once for each phone, though only one that reads EXPO_OS comes out differently. */
exports.createTransformer = (options) => {
  const transformer = babelJest.createTransformer(options);
  return {
    ...transformer,
    process(source, path, settings) {
      const key = JSON.stringify([path, source, source.includes("EXPO_OS") && options.caller.platform]);
      if (!compiled.has(key)) compiled.set(key, transformer.process(source, path, settings));
      return compiled.get(key);
    },
  };
};
