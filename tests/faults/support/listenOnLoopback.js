import { once } from 'node:events';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { getClientPorts } from '../../support/firestoreRelay.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];

/**
 * Starts `createServer(emulatorName, emulatorPort)` on a free loopback port for each emulator.
 * Resolves to `{ ports, closeConnections, stop }`.
 */
export const listenOnLoopback = async createServer => {
  const sockets = new Set();
  const ports = {};

  const startServer = async name => {
    const server = createServer(name, getClientPorts()[name]);
    server.on('connection', socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    ports[name] = server.address().port;
    return server;
  };

  const servers = await Promise.all(EMULATOR_NAMES.map(startServer));
  const closeConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    ports,
    closeConnections,
    stop: () => {
      servers.forEach(server => server.close());
      closeConnections();
    },
  };
};
