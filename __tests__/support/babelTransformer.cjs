const { createTransformer } = require('babel-jest');

const transformer = createTransformer();

// Babel's output is the same for both platforms, so the cache key omits the project's configuration.
module.exports = {
  process: transformer.process,
  getCacheKey: (sourceText, sourcePath, options) =>
    transformer.getCacheKey(sourceText, sourcePath, {
      ...options,
      configString: '',
    }),
};
