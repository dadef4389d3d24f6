import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

function resolveAndroidManifest(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults.android.manifest.manifest;
}

function listPermissions(manifest, isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

const releaseManifest = resolveAndroidManifest('');

test('the release manifest requests no permission', () => {
  expect(listPermissions(releaseManifest, false)).toEqual([]);
});

test('the release manifest removes every permission that a library would merge in', () => {
  const libraryPermissions = globSync(
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
  ).flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
      ([, name]) => name,
    ),
  );

  expect(libraryPermissions).not.toEqual([]);
  expect(listPermissions(releaseManifest, true)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('the release manifest turns allowBackup off', () => {
  expect(releaseManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a development build keeps the network, for Metro', () => {
  expect(listPermissions(resolveAndroidManifest('development'), false)).toContain(
    'android.permission.INTERNET',
  );
});
