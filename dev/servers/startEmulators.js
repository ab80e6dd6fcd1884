import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST, PROJECT_ID } from '../environment.js';

const READY_MESSAGE = 'All emulators ready';

/** Derives the emulators' configuration from firebase.json, with the dev functions entry. */
const writeEmulatorConfig = ports => {
  const { firestore, functions } = JSON.parse(readFileSync('firebase.json', 'utf8'));
  const getAddress = name => ({ host: LOOPBACK_HOST, port: ports[name] });
  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
  const config = {
    firestore,
    functions: { ...functions, source: 'dev/functions' },
    emulators: {
      ...Object.fromEntries(emulatorNames.map(name => [name, getAddress(name)])),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const configPath = `.firebase-emulators.${ports.hub}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
};

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves to `{ ready, stop }`.
 * They import `dataDirectory`, when it is given, at start-up and export to it on exit.
 */
export const startEmulators = async ({ ports, dataDirectory }) => {
  // The CLI finds a running hub through a file in TMPDIR, so each instance has its own.
  const runDirectory = path.resolve(`build/emulators/${ports.hub}`);
  const logPath = path.join(runDirectory, 'emulators.log');
  mkdirSync(runDirectory, { recursive: true });
  if (dataDirectory) mkdirSync(dataDirectory, { recursive: true });

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${writeEmulatorConfig(ports)}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      // In its own process group the CLI gets exactly one SIGINT; a second one skips the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        TMPDIR: runDirectory,
      },
    }
  );
  const logFile = createWriteStream(logPath);
  child.stdout.pipe(logFile, { end: false });
  child.stderr.pipe(logFile, { end: false });
  const exited = once(child, 'exit');

  const ready = new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes(READY_MESSAGE)) resolve();
    });
    exited.then(() => reject(new Error(`The emulators stopped during start-up; see ${logPath}`)));
  });

  const stop = async () => {
    child.kill('SIGINT');
    await exited;
  };
  return { ready, stop };
};
