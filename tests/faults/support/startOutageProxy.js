import net from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { listenOnLoopback } from './listenOnLoopback.js';

/**
 * Starts a TCP proxy for the three emulators. `setMode` takes forwarding, refusing (every
 * connection is reset) or silent (connections stay open and no byte passes).
 */
export const startOutageProxy = async () => {
  let mode = 'forwarding';

  const forwardBytes = (source, destination) => {
    source.on('data', bytes => mode === 'forwarding' && destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  };

  const { ports, closeConnections, stop } = await listenOnLoopback((name, port) =>
    net.createServer({ noDelay: true }, socket => {
      const upstream = net.connect({ host: LOOPBACK_HOST, port, noDelay: true });
      forwardBytes(socket, upstream);
      forwardBytes(upstream, socket);
      if (mode === 'refusing') socket.resetAndDestroy();
    })
  );

  const setMode = nextMode => {
    // A connection that lost bytes while silent cannot continue.
    if (mode === 'silent' || nextMode === 'refusing') closeConnections();
    mode = nextMode;
  };

  return { ports, setMode, stop };
};
