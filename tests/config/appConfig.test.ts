import mobilePackage from '@waymeter/mobile/package.json';
import { execSync } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

function introspectConfig(mapsKey) {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: 'mobile',
    env: { ...process.env, EXPO_NO_DOTENV: '1', GOOGLE_MAPS_API_KEY: mapsKey },
    stdio: 'pipe',
  });
  const config = JSON.parse(output.toString());
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

/** Gradle merges these into the app's manifest; introspection does not. */
function listLibraryPermissions() {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)].map(
      ([, name]) => name,
    ),
  );
}

function listMergedPermissions(manifest) {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function getMapsKey(manifest) {
  const entries = manifest.application[0]['meta-data'];
  return entries.find(({ $ }) => $['android:name'] === MAPS_KEY_NAME)?.$['android:value'];
}

const { config, manifest, infoPlist } = introspectConfig('');

test('the app has its name, identifiers and the package version', () => {
  expect(config).toMatchObject({
    name: 'Waymeter',
    scheme: 'waymeter',
    version: mobilePackage.version,
    ios: { bundleIdentifier: 'app.waymeter' },
    android: { package: 'app.waymeter' },
  });
});

test('the app follows the system colour scheme', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('the app rotates to every orientation', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
  expect(imagePaths.filter((imagePath) => !existsSync(path.join('mobile', imagePath)))).toEqual([]);
});

test('Android declares exactly the permissions that the app uses', () => {
  expect(listMergedPermissions(manifest)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACTIVITY_RECOGNITION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android copies no database to the cloud or to a new phone', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('iOS explains exactly the permissions that the app uses', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.includes('UsageDescription'),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSLocalNetworkUsageDescription: expect.stringContaining('backup server'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('only during a trip'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('your speed'),
    NSMotionUsageDescription: expect.stringContaining('your steps'),
  });
});

test('iOS runs in the background only for the alert tone and location', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('without GOOGLE_MAPS_API_KEY the app knows that the manifest has no key', () => {
  expect(getMapsKey(manifest)).toBeUndefined();
  expect(config.extra.hasGoogleMapsKey).toBe(false);
});

test('with GOOGLE_MAPS_API_KEY the app knows that the manifest has the key', () => {
  const withKey = introspectConfig('test-key');
  expect(getMapsKey(withKey.manifest)).toBe('test-key');
  expect(withKey.config.extra.hasGoogleMapsKey).toBe(true);
});
