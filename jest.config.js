// These packages publish ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'immer',
  '@reduxjs',
  'react-redux',
];

module.exports = {
  testTimeout: 30000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/emptyModule.js' },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ],
  })),
};
