import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../environment.js';

const REQUIRED_COMMANDS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools',
  java: 'Java is not on PATH. The Firestore emulator needs a JDK; see the README.',
};

/** Returns the path of the executable `command`, or an empty string when it is not on PATH. */
export const findCommand = command =>
  spawnSync('sh', ['-c', `command -v ${command}`], { encoding: 'utf8' }).stdout?.trim() ?? '';

const isPortFree = async port => {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
};

/** Throws a one-line error for the first missing command or busy entry of `ports`. */
export const checkPrerequisites = async ports => {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!findCommand(command)) throw new Error(message);
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is busy. Free it, or set KUSHAL_PORT_OFFSET=100.`);
    }
  }
};
