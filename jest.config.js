// These packages ship untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(@?react-native[^/]*)',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@noble',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'd3-[^/]*',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro loads these packages from source too. Their CommonJS builds break worklets.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-draggable-flatlist|react-native-gesture-handler)$':
      '<rootDir>/node_modules/$1/src',
  },
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 60_000,
};
