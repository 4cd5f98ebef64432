/** @jest-environment node */
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import spanish from '@/locales/es/native.json';

const cwd = join(__dirname, '../..');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

describe('the native projects that Expo would generate', () => {
  let android: any;
  let ios: any;

  beforeAll(() => {
    const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    ({ android, ios } = JSON.parse(
      execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8' }),
    )._internal.modResults);
  });

  test('Android asks for no microphone, media or location permission', () => {
    const asked = android.manifest.manifest['uses-permission']
      .map(({ $ }: any) => $)
      .filter((permission: any) => permission['tools:node'] !== 'remove')
      .map((permission: any) => [
        permission['android:name'].split('.').at(-1),
        permission['android:maxSdkVersion'],
      ]);
    expect(Object.fromEntries(asked)).toStrictEqual({
      INTERNET: undefined,
      VIBRATE: undefined,
      SCHEDULE_EXACT_ALARM: undefined,
      // The picker and "Save to gallery" need these before Android 13.
      READ_EXTERNAL_STORAGE: '32',
      WRITE_EXTERNAL_STORAGE: '32',
    });
  });

  test('Android backs nothing up, and has room for a long History', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('iOS asks only for the camera and photos, and says why in both languages', () => {
    const reasons = Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();
    expect(reasons).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons) expect(ios.infoPlist[key]).toMatch(/pet’s/);
    expect(Object.keys(spanish.ios).sort()).toEqual(reasons);
  });

  test('iOS has no push entitlement, and allows plain HTTP only locally', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test('iOS keeps the photos out of iCloud before the app starts', () => {
  // Introspection skips source files, so this generates the project, in a copy of the app.
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    for (const name of ['app.json', 'package.json']) cpSync(join(cwd, name), join(copy, name));
    for (const name of ['assets', 'locales', 'node_modules', 'plugins'])
      symlinkSync(join(cwd, name), join(copy, name), 'junction');
    const args = [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'ios', '--no-install'];
    execFileSync(process.execPath, args, { cwd: copy, env, stdio: 'pipe' });

    expect(readFileSync(join(copy, 'ios/Petbreed/AppDelegate.swift'), 'utf8')).toMatch(
      /didFinishLaunching.*documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  } finally {
    rmSync(copy, { recursive: true });
  }
});

test.each([
  ['ios', ''],
  ['android', 'http://pets.example.com'],
])('a release bundle for %s fails with the server address "%s"', (platform, address) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      platform,
      '--output-dir',
      'dist/refused',
    ],
    {
      cwd,
      env: { ...env, NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: address },
      encoding: 'utf8',
    },
  );
  expect(status).not.toBe(0);
  expect(stderr).toContain('A release build needs the HTTPS address of your server');
});
