const { availableParallelism } = require('node:os');

// Keeps Node's fetch, which Expo's runtime would replace with a stub of its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Their React Native builds are ES modules or need XMLHttpRequest, so tests load the Node builds. */
const NODE_BUILD_PACKAGES = ['axios', 'immer', 'react-redux'];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);

  return {
    ...preset,
    // Names the transform cache directory, which otherwise depends on the checkout's path.
    id: `dinbahi-${platform}`,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/dev/app', '<rootDir>/e2e'],
    testMatch: [
      '<rootDir>/app/**/*.test.{ts,tsx}',
      '<rootDir>/dev/app/**/*.test.{ts,tsx}',
      '<rootDir>/e2e/screens/**/*.test.tsx',
    ],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['<rootDir>/dev/app/jest/transformer.js', { platform }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@notifee))',
      // Babel's own plugins, which would otherwise be transformed while they load.
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: {
      ...Object.fromEntries(
        NODE_BUILD_PACKAGES.map((name) => [`^${name}$`, require.resolve(name)]),
      ),
      '^react-native($|/.*)': preset.moduleNameMapper['^react-native($|/.*)'],
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/app/jest/setup.js'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // Screen tests start a server process and make real requests.
  testTimeout: 120_000,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker retains the modules of every test file that it has run.
  workerIdleMemoryLimit: '1GB',
};
