module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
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
