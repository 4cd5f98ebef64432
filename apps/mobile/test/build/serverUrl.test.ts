/** Loads the app's runtime as a debug build does: from this address, and with no manifest. */
function launchFrom(bundleUrl: string): string {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
  jest.doMock('react-native/Libraries/NativeModules/specs/NativeSourceCode', () => ({
    __esModule: true,
    default: { getConstants: () => ({ scriptURL: bundleUrl }) },
  }));
  delete (globalThis as any).location;
  require('../../node_modules/@expo/metro-runtime/src/location/install');
  return require('@/lib/recognizer/serverUrl').serverUrl();
}

afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

test('the server is on the machine that served the bundle', () => {
  expect(launchFrom('http://192.0.2.7:8081/index.bundle')).toBe('http://192.0.2.7:8787');
});

test('a configured address comes first', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://pets.example.com/api/';
  expect(launchFrom('http://192.0.2.7:8081/index.bundle')).toBe('https://pets.example.com/api');
});
