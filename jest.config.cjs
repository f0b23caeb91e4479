const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/babelTransformer.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@gorhom|@shopify/flash-list|immer|react-redux|@reduxjs|fractional-indexing|uuid))',
  ],
  // Shared code in server/src/content must resolve the app's copy of each package.
  moduleNameMapper: {
    '^(yjs|zod|numfmt|base64-js|fractional-indexing)$':
      '<rootDir>/node_modules/$1',
    '^lib0/(.*)$': '<rootDir>/node_modules/lib0/dist/$1.cjs',
    '\\.ttf$': '<rootDir>/__tests__/support/fontAsset.ts',
  },
};

function createProject(platform, testPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch: [testPattern],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', '**/flows/*.test.{ts,tsx}'),
  ],
};
