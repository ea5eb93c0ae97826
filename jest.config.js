const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@gorhom',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  'fast-check',
  'immer',
  'pure-rand',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  clearMocks: true,
  // The first test of a file also loads and transpiles the app.
  testTimeout: 60000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
