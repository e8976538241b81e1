// Every date expectation assumes this zone, which has daylight saving time.
process.env.TZ = 'Europe/Madrid';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@dr\\.pogodin',
  '@exodus',
  '@reduxjs',
  'immer',
  'nanoid',
  'nativewind',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyStylesheet.ts' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '<rootDir>/assets/generated/',
  ],
  // The first render in each file transforms React Native, which is slow without a Babel cache.
  testTimeout: 120_000,
};
