import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';

import { buildValidators } from '../scripts/validators/buildValidators.js';
import { getPorts, PROJECT_ID } from './environment.js';
import { clearIndexUsage, readIndexUsage, saveIndexUsage } from './servers/indexUsage.js';
import { listMissingIndexes } from './servers/listMissingIndexes.js';
import { runWithBackend } from './servers/runWithBackend.js';

/** Tests use their own ports and data, so they can run beside `npm run dev`. */
const portOffset = Number(process.env.KUSHAL_PORT_OFFSET ?? 0) + 20;
const { metro, ...ports } = getPorts(portOffset);

const runJest = async (jestArguments, addCleanup) => {
  const child = spawn('jest', jestArguments, {
    stdio: 'inherit',
    env: { ...process.env, KUSHAL_PORT_OFFSET: portOffset },
  });
  addCleanup(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
};

/** The emulator does not enforce composite indexes, so this compares them with the tests' queries. */
const checkIndexes = () => {
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const missingIndexes = listMissingIndexes(readIndexUsage(ports), indexes);
  missingIndexes.forEach(index => console.error(`firestore.indexes.json lacks ${index}`));
  return missingIndexes.length === 0 ? 0 : 1;
};

/**
 * The Jest arguments of each phase. Every phase gets new emulators, because the Firestore emulator
 * cannot be cleared after clients have closed their listeners. A system test replaces the whole
 * database, so each is a phase.
 */
const PHASES = [
  ['--selectProjects', 'server', '--maxWorkers=75%'],
  ['--selectProjects', 'app'],
  ['--selectProjects', 'android', 'ios'],
  ['--selectProjects', 'browser', '--runInBand'],
  ...readdirSync('tests/system').map(fileName => [`tests/system/${fileName}`]),
];

clearIndexUsage(ports);
await buildValidators();
await runWithBackend({ ports }, async ({ addCleanup, restartEmulators }) => {
  const jestArguments = process.argv.slice(2);
  if (jestArguments.length > 0) return runJest(jestArguments, addCleanup);

  const exitCodes = [];
  for (const phase of PHASES) {
    if (exitCodes.length > 0) await restartEmulators();
    exitCodes.push(await runJest(phase, addCleanup));
    await saveIndexUsage(PROJECT_ID, ports);
  }
  return Math.max(...exitCodes, checkIndexes());
});
