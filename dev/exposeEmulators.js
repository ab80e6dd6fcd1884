// Usage: npm run dev:expose -- ADDRESS
// Relays the emulators' ports from this computer's ADDRESS to loopback, for an iPhone.
import { connect, createServer, isIP } from 'node:net';
import { pipeline } from 'node:stream';

import { getPorts, LOOPBACK_HOST } from './environment.js';

const [address] = process.argv.slice(2);
if (!isIP(address ?? '')) {
  console.error("Pass this computer's address on the local network: npm run dev:expose -- ADDRESS");
  process.exit(1);
}

const devicePorts = getPorts(0);
const computerPorts = getPorts();

for (const name of ['auth', 'firestore', 'functions']) {
  createServer(socket => {
    // `pipeline` closes both sockets when either fails, and the phone then reconnects.
    pipeline(socket, connect(computerPorts[name], LOOPBACK_HOST), socket, () => {});
  }).listen(devicePorts[name], address, () =>
    console.log(`${name}: ${address}:${devicePorts[name]}`)
  );
}
