// Runs the steps of a release build that need no SDK: autolinking, codegen, Metro and hermesc.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { listDevModules } from './native/listDevModules.js';

const PLATFORMS = ['android', 'ios'];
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

const runReactNative = (command, options) =>
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

const countLinkedLibraries = platform => {
  const { project, dependencies } = JSON.parse(runReactNative('config', { platform }));
  if (!project[platform]) throw new Error(`Autolinking found no project in ${platform}/`);
  return Object.values(dependencies).filter(({ platforms }) => platforms[platform]).length;
};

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

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const libraryCount = countLinkedLibraries(platform);
  runReactNative('codegen', { platform, outputPath: path.join(outputDirectory, 'codegen') });
  writeBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${bytecodePath}: ${megabytes} MB, ${libraryCount} native libraries linked`);
}
