import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { buildValidators } from '../scripts/validators/buildValidators.js';
import { getPorts } from './environment.js';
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

await buildValidators();
await runWithBackend({ ports }, async ({ addCleanup }) => {
  const jestArguments = process.argv.slice(2);
  if (jestArguments.length > 0) return runJest(jestArguments, addCleanup);

  // System tests replace the shared database, so they run last and one at a time.
  const exitCodes = [
    await runJest(['--ignoreProjects', 'system'], addCleanup),
    await runJest(['--selectProjects', 'system', '--runInBand', '--passWithNoTests'], addCleanup),
  ];
  return Math.max(...exitCodes);
});
