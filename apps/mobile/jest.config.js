module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it: in the compiled copy, Babel misses some of the worklets.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // The preset skips every package outside React Native and Expo, but some ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!\\.pnpm|@?react-native|@?expo|standard-navigation|@formatjs)',
  ],
  // The first render of a route transforms much of React Native.
  testTimeout: 120_000,
};
