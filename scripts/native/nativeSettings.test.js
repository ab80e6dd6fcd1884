import {
  buildNativeSettings,
  calculateVersionCode,
  listMissingReleaseSettings,
} from './nativeSettings.js';

test('gives a later version a greater version code', () => {
  expect(calculateVersionCode('1.10.0')).toBeGreaterThan(calculateVersionCode('1.9.999'));
});

test('rejects a pre-release version, which the App Store does not accept', () => {
  expect(() => calculateVersionCode('1.0.0-rc1')).toThrow('1.0.0-rc1');
});

test("uses the platform's own Maps key", () => {
  const environment = {
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  };

  const settings = buildNativeSettings({ platform: 'ios', version: '1.0.0', environment });

  expect(settings.googleMapsApiKey).toBe('ios-key');
});

test('counts an empty setting as missing', () => {
  expect(listMissingReleaseSettings('ios', { BUGSNAG_API_KEY: '' })).toContain('BUGSNAG_API_KEY');
});

test('requires a keystore for an Android release', () => {
  expect(listMissingReleaseSettings('android', {})).toContain('KUSHAL_KEYSTORE_FILE');
});
