// Usage: node scripts/printNativeSettings.js android|ios [--check-release]
// Prints the version and the keys as JSON, for Gradle and Xcode.
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildNativeSettings, listMissingReleaseSettings } from './native/nativeSettings.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'check-release': { type: 'boolean' } },
});
const [platform] = positionals;
const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

if (existsSync('.env')) process.loadEnvFile('.env');

const missingNames = values['check-release']
  ? listMissingReleaseSettings(platform, process.env)
  : [];
if (missingNames.length > 0) {
  console.error(
    `error: a release build needs ${missingNames.join(', ')}. See docs/phone-builds.md.`
  );
  process.exit(1);
}

console.log(JSON.stringify(buildNativeSettings({ platform, version, environment: process.env })));
