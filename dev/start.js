import { spawn } from 'node:child_process';

import { buildValidators } from '../scripts/validators/buildValidators.js';
import { getPorts, LOOPBACK_HOST } from './environment.js';
import { LOGINS } from './logins.js';
import { startPreview } from './preview/startPreview.js';
import { runJobsOnSchedule } from './servers/runJobsOnSchedule.js';
import { runWithBackend } from './servers/runWithBackend.js';

const DATA_DIRECTORY = '.emulator-data';

const ports = getPorts();

const startMetro = () => {
  const metroArguments = [
    'start',
    `--host=${LOOPBACK_HOST}`,
    `--port=${ports.metro}`,
    '--no-interactive',
  ];
  const child = spawn('react-native', metroArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
  return () => child.kill();
};

const printAddresses = () => {
  const loginLines = Object.entries(LOGINS).map(
    ([name, { email, phone }]) => `  ${name.padEnd(11)} ${email.padEnd(24)} ${phone}`
  );
  console.log(`
Kushal is running. Ctrl-C stops it and saves the data in ${DATA_DIRECTORY}/.

  Preview     http://${LOOPBACK_HOST}:${ports.preview}
  Metro       http://${LOOPBACK_HOST}:${ports.metro}
  Mailbox     http://${LOOPBACK_HOST}:${ports.mailbox}

Test logins. Each sign-in code is printed here.

${loginLines.join('\n')}
`);
};

const printMessage = ({ to, text }) => console.log(`To ${to}: ${text}`);

await buildValidators();
await runWithBackend(
  { ports, dataDirectory: DATA_DIRECTORY, onMessage: printMessage },
  async ({ addCleanup }) => {
    addCleanup(startMetro());
    addCleanup(await startPreview({ port: ports.preview, isWatching: true }));
    addCleanup(runJobsOnSchedule(ports));
    printAddresses();
    return new Promise(() => {});
  }
);
