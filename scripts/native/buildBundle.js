import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { listDevModules } from './listDevModules.js';

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_FLAGS = ['-w', '-O', '-output-source-map', '-emit-binary'];
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, commandArguments) => {
  const { status, stdout, error } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status === 0) return stdout;
  throw new Error(`${[command, ...commandArguments].join(' ')} failed:
${error?.message ?? stdout}`);
};

export const runReactNative = (command, options) =>
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

const writeBundle = (platform, bundlePath) =>
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.join(path.dirname(bundlePath), 'assets'),
  });

const assertNoDevModules = bundlePath => {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = listDevModules(sources, process.cwd());
  if (devModules.length > 0) throw new Error(`${bundlePath} contains ${devModules.join(', ')}`);
};

const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]), [
    ...HERMESC_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);

export const getBundlePaths = platform => ({
  bundlePath: path.join('build', platform, 'index.js'),
  bytecodePath: path.join('build', platform, 'index.hbc'),
});

/** Empties `build/<platform>`, then writes the release bundle and its bytecode there. */
export const buildBundle = platform => {
  const { bundlePath, bytecodePath } = getBundlePaths(platform);
  rmSync(path.dirname(bundlePath), { recursive: true, force: true });
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  writeBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
};
