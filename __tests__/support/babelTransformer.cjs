// Jest keeps a transform cache for each project. Babel's output is the same for iOS and Android,
// so this transformer shares it, which saves the second project about a minute.
const fs = require('node:fs');
const path = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();

function getCacheKey(sourceText, sourcePath, options) {
  return babelTransformer.getCacheKey(sourceText, sourcePath, {
    ...options,
    configString: '',
  });
}

function transformSource(sourceText, sourcePath, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    `babel-${getCacheKey(sourceText, sourcePath, options)}.json`,
  );
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const { code, map } = babelTransformer.process(
    sourceText,
    sourcePath,
    options,
  );
  // Renamed when complete, because other workers read the same path.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.writeFileSync(temporaryPath, JSON.stringify({ code, map }));
  fs.renameSync(temporaryPath, cachePath);
  return { code, map };
}

module.exports = { getCacheKey, process: transformSource };
