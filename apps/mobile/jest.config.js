module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // The preset skips every package outside React Native and Expo, but some ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!\\.pnpm|@?react-native|@?expo|standard-navigation|@formatjs)',
  ],
  // The first render of a route transforms much of React Native.
  testTimeout: 120_000,
};
