import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { buildValidators } from '../scripts/validators/buildValidators.js';
import { clearDatabase } from './clearDatabase.js';
import { getPorts, PROJECT_ID } from './environment.js';
import { seedDatabase } from './seed/seedDatabase.js';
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
const checkIndexes = async () => {
  await saveIndexUsage(PROJECT_ID, ports);
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const missingIndexes = listMissingIndexes(readIndexUsage(ports), indexes);
  missingIndexes.forEach(index => console.error(`firestore.indexes.json lacks ${index}`));
  return missingIndexes.length === 0 ? 0 : 1;
};

clearIndexUsage(ports);
await buildValidators();
await runWithBackend({ ports }, async ({ services, addCleanup }) => {
  const jestArguments = process.argv.slice(2);
  if (jestArguments.length > 0) return runJest(jestArguments, addCleanup);

  const exitCodes = [await runJest(['--selectProjects', 'server', 'app'], addCleanup)];
  // Screen tests sign in as the sample users and change their cart and unread counts.
  exitCodes.push(await runJest(['--selectProjects', 'android', 'ios'], addCleanup));
  // System tests replace the shared database, so they run alone.
  exitCodes.push(await runJest(['--selectProjects', 'system', '--runInBand'], addCleanup));
  await clearDatabase(PROJECT_ID, ports);
  await seedDatabase(services);
  // Browser tests run last: the emulator cannot be cleared while it has a closed page's listeners.
  exitCodes.push(await runJest(['--selectProjects', 'browser', '--runInBand'], addCleanup));
  exitCodes.push(await checkIndexes());
  return Math.max(...exitCodes);
});
