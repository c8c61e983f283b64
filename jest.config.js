const esmPackages = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'adhan',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')}))`],
};
