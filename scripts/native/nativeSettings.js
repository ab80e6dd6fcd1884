const APP_SETTING_NAMES = [
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'BUGSNAG_API_KEY',
  'SUPPORT_PHONE',
  'GRIEVANCE_EMAIL',
];

const MAPS_KEY_NAMES = { android: 'GOOGLE_MAPS_ANDROID_API_KEY', ios: 'GOOGLE_MAPS_IOS_API_KEY' };

const SIGNING_SETTING_NAMES = {
  android: [
    'KUSHAL_KEYSTORE_FILE',
    'KUSHAL_KEYSTORE_PASSWORD',
    'KUSHAL_KEY_ALIAS',
    'KUSHAL_KEY_PASSWORD',
  ],
  ios: [],
};

/** The Maps SDKs crash on an empty key, and draw a blank map with an invalid one. */
const MISSING_KEY = 'not-configured';

/** Returns an integer that grows with `version`, as both stores require: 1.2.3 gives 1002003. */
export const calculateVersionCode = version => {
  const match = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(version);
  if (!match) throw new Error(`version must be MAJOR.MINOR.PATCH below 1000 each, got ${version}`);
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 1000000 + minor * 1000 + patch;
};

export const listMissingReleaseSettings = (platform, environment) =>
  [...APP_SETTING_NAMES, MAPS_KEY_NAMES[platform], ...SIGNING_SETTING_NAMES[platform]].filter(
    name => !environment[name]
  );

export const buildNativeSettings = ({ platform, version, environment }) => ({
  versionName: version,
  versionCode: calculateVersionCode(version),
  googleMapsApiKey: environment[MAPS_KEY_NAMES[platform]] || MISSING_KEY,
  bugsnagApiKey: environment.BUGSNAG_API_KEY || MISSING_KEY,
});
