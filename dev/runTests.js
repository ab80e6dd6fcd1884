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

  // Browser tests share the preview's port, and system tests replace the shared database.
  const exitCodes = [
    await runJest(['--selectProjects', 'server', 'app'], addCleanup),
    await runJest(['--selectProjects', 'browser', '--runInBand'], addCleanup),
    await runJest(['--selectProjects', 'system', '--runInBand'], addCleanup),
  ];
  return Math.max(...exitCodes);
});
