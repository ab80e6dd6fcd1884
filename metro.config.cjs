const { existsSync, statSync } = require('node:fs');
const path = require('node:path');

const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** The preview, the bundles and the emulators write here, which would make Metro reload. */
const OUTPUT_DIRECTORIES = ['build', '.emulator-data'];

const buildDirectoryPattern = name =>
  new RegExp(`^${path.join(__dirname, name, path.sep).replace(/[^\w/]/g, '\\$&')}`);

const envPath = path.join(__dirname, '.env');

/** RTK Query's import of Redux Toolkit would otherwise add the CommonJS build as a second copy. */
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === '@reduxjs/toolkit' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform
  );

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines .env, which Metro does not track, so a change to it must invalidate the cache.
  cacheVersion: existsSync(envPath) ? String(statSync(envPath).mtimeMs) : 'no-env',
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      OUTPUT_DIRECTORIES.map(buildDirectoryPattern),
    ].flat(),
    resolveRequest,
  },
  // Without the version, Babel copies its newer helpers into each module that uses one.
  transformer: { enableBabelRuntime: babelRuntimeVersion },
});
