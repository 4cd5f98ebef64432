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
// As in Android's Expo Go, only the older of the media library's two native modules is there.
jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => {
  throw new Error("Cannot find native module 'ExpoMediaLibraryNext'");
});
jest.mock(
  '../../node_modules/expo-media-library/src/ExpoMediaLibrary',
  () => require('../doubles/mediaLibrary').mediaLibrary,
);
// Expo's entry file sets this on a phone.
globalThis.location = new URL('http://localhost:8081');
