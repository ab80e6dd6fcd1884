// Makes the connected Android device's loopback ports reach this computer's emulators.
import { execFileSync } from 'node:child_process';

import { getPorts } from './environment.js';

const devicePorts = getPorts(0);
const computerPorts = getPorts();

for (const name of ['auth', 'firestore', 'functions', 'metro']) {
  execFileSync('adb', ['reverse', `tcp:${devicePorts[name]}`, `tcp:${computerPorts[name]}`]);
}
