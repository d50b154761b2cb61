// Jest runs the tests that render React Native (*.test.tsx). Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  // On a fresh clone, each further worker would compile all of React Native again.
  maxWorkers: 1,
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/jest-setup.cjs',
  ],
  transform: { '\\.[cm]js$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|lucide-react-native|react-redux|@reduxjs|immer))',
  ],
};
