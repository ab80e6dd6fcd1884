import { existsSync, readFileSync } from 'node:fs';

const MAIN_DIRECTORY = 'android/app/src/main';

const readText = path => readFileSync(path, 'utf8');

const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'RECEIVE_BOOT_COMPLETED',
])('declares the permission %s', name => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}" />`);
});

test.each(['tel', 'geo', 'upi'])('can query the apps that open %s links', scheme => {
  const [queries] = /<queries>.*<\/queries>/s.exec(manifest);

  expect(queries).toContain(`android:scheme="${scheme}"`);
});

test('opens kushal:// links', () => {
  expect(manifest).toMatch(/BROWSABLE" \/>\s*<data android:scheme="kushal"/);
});

test('keeps app data out of backups and device transfers', () => {
  const rules = readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

  expect(manifest).toContain('android:allowBackup="false"');
  expect(rules.match(/<exclude domain="database"/g)).toHaveLength(2);
});

test("leaves cleartext traffic to React Native's debug-only placeholder", () => {
  expect(manifest).toMatch(/android:usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  expect(buildScript).not.toContain('usesCleartextTraffic');
});

test('gives each key placeholder of the manifest a value', () => {
  const usedNames = manifest.match(/(?<=\$\{)\w+ApiKey/g);

  expect(buildScript.match(/(?<=manifestPlaceholders\.)\w+/g)).toEqual(usedNames);
});

test('has a file for each image that the manifest and the themes name', () => {
  const themes = readText(`${MAIN_DIRECTORY}/res/values/styles.xml`);
  const paths = `${manifest}${themes}`
    .match(/(?<=@)(drawable|mipmap|xml)\/\w+/g)
    .map(name => `${MAIN_DIRECTORY}/res/${name.replace('mipmap', 'mipmap-anydpi')}.xml`);

  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('signs a release with a keystore from the environment', () => {
  expect(buildScript).toContain('System.getenv("KUSHAL_KEYSTORE_FILE")');
  expect(buildScript).not.toContain('signingConfigs.debug');
});

test('loads the dev entry point from Metro', () => {
  const application = readText(`${MAIN_DIRECTORY}/java/com/kushalhealth/app/MainApplication.kt`);

  expect(application).toContain('jsMainModulePath = "dev/phone"');
});
