const ES_MODULE_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-random',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '<rootDir>/src/__tests__/support/environment.js',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/src/__tests__/support/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setupAfterEnv.js'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  // d3-random and Lucide ship as .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
