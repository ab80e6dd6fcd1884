// Runs the steps of a release build that need no SDK: autolinking, codegen, Metro and hermesc.
import { statSync } from 'node:fs';
import path from 'node:path';

import { buildBundle, getBundlePaths, runReactNative } from './native/buildBundle.js';

const PLATFORMS = ['android', 'ios'];

const countLinkedLibraries = platform => {
  const { project, dependencies } = JSON.parse(runReactNative('config', { platform }));
  if (!project[platform]) throw new Error(`Autolinking found no project in ${platform}/`);
  return Object.values(dependencies).filter(({ platforms }) => platforms[platform]).length;
};

for (const platform of PLATFORMS) {
  const libraryCount = countLinkedLibraries(platform);
  buildBundle(platform);
  runReactNative('codegen', { platform, outputPath: path.join('build', platform, 'codegen') });

  const { bytecodePath } = getBundlePaths(platform);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${bytecodePath}: ${megabytes} MB, ${libraryCount} native libraries linked`);
}
