const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const { version: presetVersion } = require('babel-preset-expo/package.json');

/** Their index files re-export hundreds of modules, of which a test file uses a few. */
const LAZY_PACKAGES = /node_modules[\\/]react-native-(paper|reanimated|gesture-handler)[\\/]/;
const transformerSource = readFileSync(__filename, 'utf8');

function createBabelTransformer(platform, presetOptions) {
  return babelJest.createTransformer({
    babelrc: false,
    configFile: false,
    presets: [[require.resolve('babel-preset-expo'), presetOptions]],
    caller: { name: 'metro', bundler: 'jest', platform },
  });
}

/** babel-jest with Expo's preset, and a cache key that holds no absolute path. */
function createTransformer({ platform }) {
  const eagerTransformer = createBabelTransformer(platform, {});
  const lazyTransformer = createBabelTransformer(platform, { lazyImports: () => true });

  return {
    process(source, filePath, options) {
      const transformer = LAZY_PACKAGES.test(filePath) ? lazyTransformer : eagerTransformer;
      return transformer.process(source, filePath, options);
    },
    getCacheKey(source, filePath, { config, instrument }) {
      const relativePath = path.relative(config.rootDir, filePath);
      const inputs = [transformerSource, presetVersion, platform, instrument, relativePath, source];
      return createHash('sha1').update(inputs.join('\0')).digest('hex');
    },
    canInstrument: true,
  };
}

module.exports = { createTransformer };
