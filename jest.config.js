import reactNativePreset from '@react-native/jest-preset/jest-preset.js';

// Every test runs in a zone that is neither UTC nor Asia/Kolkata, unless TZ is set.
process.env.TZ ??= 'America/New_York';
process.env.METADATA_SERVER_DETECTION = 'none';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/configurePropertyTests.js'],
};

const server = {
  ...shared,
  testEnvironment: 'node',
  // The React Native preset would compile server code for Hermes, and hide Node's behaviour.
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

const app = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/tests/support/resolveModule.cjs',
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/support/setUpApp.js'],
};

export default {
  globalSetup: '<rootDir>/tests/support/firestoreRelay.js',
  // Whole-app test files share a database, and the Firestore emulator can fail a write that
  // notifies another client's closing listener. Server test files have a database each.
  maxWorkers: 1,
  testTimeout: 90000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...server,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{functions,scripts,benchmarks}/**/*.test.js',
        '<rootDir>/dev/{seed,servers}/**/*.test.js',
        '<rootDir>/tests/{functions,rules,project}/**/*.test.js',
      ],
    },
    {
      ...app,
      displayName: 'app',
      testMatch: [
        '<rootDir>/src/**/*.test.js',
        '<rootDir>/dev/standIns/**/*.test.js',
        '<rootDir>/tests/{acceptance,contracts,faults}/**/*.test.js',
      ],
    },
    ...['android', 'ios'].map(platform => ({
      ...app,
      displayName: platform,
      haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
      testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    })),
    { ...server, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.js'] },
    { ...app, displayName: 'system', testMatch: ['<rootDir>/tests/system/**/*.test.js'] },
    { ...app, displayName: 'soak', testMatch: ['<rootDir>/tests/faults/*.soak.js'] },
  ],
};
