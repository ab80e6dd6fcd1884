import http from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { createGrpcProxy } from '../../support/createGrpcProxy.js';
import { listenOnLoopback } from './listenOnLoopback.js';

/** Waits for the fault's delay, and resolves to whether the data is delivered. */
const applyFault = async fault => {
  if (fault?.delayMs) await sleep(fault.delayMs);
  return fault?.type !== 'drop';
};

const sendUpstream = ({ url, method, headers }, body, port) =>
  new Promise((resolve, reject) => {
    const options = { host: LOOPBACK_HOST, port, path: url, method, headers, agent: false };
    http.request(options, resolve).on('error', reject).end(body);
  }).then(async response => ({ response, responseBody: await readBody(response) }));

const createHttpProxy = ({ channel, port, chooseFault }) => {
  const forwardRequest = async (request, clientResponse) => {
    const body = await readBody(request);
    const requestFault = chooseFault({ channel, direction: 'request', bytes: body });
    if (!(await applyFault(requestFault))) return clientResponse.destroy();

    // The client gets the response to the slower copy.
    const copyCount = requestFault?.type === 'duplicate' ? 2 : 1;
    const results = [];
    const sendCopy = async () => results.push(await sendUpstream(request, body, port));
    await Promise.all(Array.from({ length: copyCount }, sendCopy));
    const { response, responseBody } = results.at(-1);

    const responseFault = chooseFault({ channel, direction: 'response', bytes: responseBody });
    if (!(await applyFault(responseFault))) return clientResponse.destroy();
    return clientResponse.writeHead(response.statusCode, response.headers).end(responseBody);
  };
  return http.createServer((request, response) =>
    forwardRequest(request, response).catch(() => response.destroy())
  );
};

/** HTTP/2 never skips or reorders data, so a delay holds later data and a drop ends the stream. */
const createFirestoreProxy = ({ port, chooseFault }) =>
  createGrpcProxy({
    port,
    async *transformData(chunks, { path, direction }) {
      const channel = path.endsWith('/Write') ? 'write' : 'listen';
      for await (const bytes of chunks) {
        const isDelivered = await applyFault(chooseFault({ channel, direction, bytes }));
        if (!isDelivered) throw new Error(`Dropped a ${direction} on the ${channel} channel`);
        yield bytes;
      }
    },
  });

/**
 * Starts a proxy for the three emulators, and resolves to `{ ports, closeConnections, stop }`.
 *
 * `chooseFault({ channel, direction, bytes })` is called for each HTTP body and gRPC data frame.
 * `channel` is auth, functions, listen or write, and `direction` is request or response. It returns
 * null or `{ type, delayMs }`, where `type` is delay, drop, or duplicate for an HTTP request.
 * A dropped response on the write channel makes the Firestore SDK send a duplicate of the write.
 */
export const startFaultProxy = chooseFault =>
  listenOnLoopback((name, port) =>
    name === 'firestore'
      ? createFirestoreProxy({ port, chooseFault })
      : createHttpProxy({ channel: name, port, chooseFault })
  );
