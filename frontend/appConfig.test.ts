/** @jest-environment node */
import { execFileSync } from 'node:child_process';

// The introspected config holds the Info.plist and the AndroidManifest.xml that `expo prebuild` writes.
const config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']).toString());
const { ios, android } = config._internal.modResults;

const PURPOSE_KEYS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];

function listPurposeKeys(infoPlist: object) {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('iOS declares only the photo library purposes', () => {
  expect(listPurposeKeys(ios.infoPlist)).toEqual(PURPOSE_KEYS);
});

test('each iOS purpose has a Japanese text', () => {
  expect(listPurposeKeys(config.locales.ja.ios)).toEqual(PURPOSE_KEYS);
});

test('the Android manifest requests only the permissions in use', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual(['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});
