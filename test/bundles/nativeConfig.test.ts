import { INVITATION_ADDRESS } from '@pindocket/contract';
import { runInApp } from '@pindocket/dev/tools';
import { describe, expect, test } from 'vitest';

const { stdout } = await runInApp('expo', ['config', '--type', 'introspect', '--json']);
const config = JSON.parse(stdout);
const { ios, android } = config._internal.modResults;
const [scheme] = INVITATION_ADDRESS.split(':');

describe('the iOS project', () => {
  const { infoPlist, entitlements } = ios;

  test('explains only what the app uses or Apple insists on, each in its own words', () => {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) expect(infoPlist[key]).toContain('Pindocket');
  });

  test('runs in the background for tracking and the inbox check, with no push service', () => {
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    expect(entitlements).toEqual({});
  });

  test('allows no plain HTTP on the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('opens invitation links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  });
});

describe('the Android project', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('asks only for what the app uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows neither plain HTTP nor a cloud backup of its records', () => {
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
  });

  test('keeps left and right in every language, so that no pin is mirrored', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('gives AsyncStorage 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('opens invitation links', () => {
    const links = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(links).toEqual([{ $: { 'android:scheme': scheme } }]);
  });
});
