import { execSync } from 'node:child_process';

let ios;
let manifest;

// What a native build would be given, after every config plugin has run.
beforeAll(() => {
  const config = JSON.parse(
    execSync('npx expo config --type introspect --json', {
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  );
  ios = config.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function androidPermission(name) {
  return manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === `android.permission.${name}`,
  ).$;
}

test('iOS has no push entitlement', () => {
  expect(ios.entitlements ?? {}).not.toHaveProperty('aps-environment');
});

test('iOS does not ask for the microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s is in our own words',
  (key) => {
    expect(ios.infoPlist[key]).toContain('stays on this phone');
  },
);

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android has %s removed', (name) => {
  expect(androidPermission(name)['tools:node']).toBe('remove');
});

test.each(['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'])('Android keeps %s', (name) => {
  expect(androidPermission(name)).not.toHaveProperty('tools:node');
});

test('Android has backup rules for old and new versions', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/full_backup_content',
  });
});
