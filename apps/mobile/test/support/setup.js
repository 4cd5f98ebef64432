jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The library takes jest-expo for Expo Go, and would warn in every test that push is not there.
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');
// expo-router's testing library swaps in this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// The preset's Modal never reports that it has gone, as iOS does and as sheets wait for.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function Modal(props) {
    const dismissed = useEffectEvent(() => props.onDismiss?.());
    useEffect(() => (props.visible ? dismissed : undefined), [props.visible]);
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});
// jest-expo has no stand-in for the native classes that expo-media-library extends on import.
jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Asset: Object.assign(jest.fn(), { create: jest.fn() }),
  Album: jest.fn(),
  Query: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
