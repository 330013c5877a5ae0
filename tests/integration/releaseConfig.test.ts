import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import buildConfig from '../../mobile/app.config';
import { packages } from '../../package-lock.json';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** The configuration after every config plugin has run. */
function introspectReleaseConfig() {
  const expoPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  const output = execFileSync(process.execPath, [expoPath, 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(packages)
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*:name="(.+?)"/g)])
    .map(([, permissionName]) => permissionName);
}

const config = introspectReleaseConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android gets only the expected permissions', () => {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual(EXPECTED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`));
});

test('iOS gets only the expected permissions, each with its purpose', () => {
  const purposeEntries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(purposeEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('before and after photos'),
    NSContactsUsageDescription: expect.stringContaining('as clients'),
    NSFaceIDUsageDescription: expect.stringContaining('clients’ details private'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('visit report'),
  });
});

test('neither platform allows cleartext HTTP to the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

test('the update service, which contacts a third party, is disabled', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test('the barcode scanner, which contacts a third party, is disabled', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.camera.barcode-scanner-enabled',
    value: 'false',
  });
});

test.each(['http://api.example.com', undefined])('a release build with the API URL %s fails', (apiUrl) => {
  vi.stubEnv('NODE_ENV', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);

  expect(() => buildConfig({ config: {} })).toThrow('https://');
});
