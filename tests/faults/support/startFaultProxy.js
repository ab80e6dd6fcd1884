import http from 'node:http';
import http2 from 'node:http2';
import { buffer as readBody } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { listenOnLoopback } from './listenOnLoopback.js';

const GRPC_UNAVAILABLE = { 'grpc-status': '14' };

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
const forwardStream = ({ request, response, upstreamSession, chooseFault }) => {
  const channel = request.url.endsWith('/Write') ? 'write' : 'listen';
  const upstream = upstreamSession.request(request.headers);
  let status = GRPC_UNAVAILABLE;
  let isClosed = false;

  const closeStreams = trailers => {
    if (isClosed) return;
    isClosed = true;
    response.addTrailers(trailers);
    response.end();
    upstream.close(http2.constants.NGHTTP2_CANCEL);
  };

  const forwardData = async (source, destination, direction) => {
    for await (const bytes of source.iterator({ destroyOnReturn: false })) {
      const isDelivered = await applyFault(chooseFault({ channel, direction, bytes }));
      if (!isDelivered) closeStreams(GRPC_UNAVAILABLE);
      if (isClosed) return;
      destination.write(bytes);
    }
  };

  const storeStatus = headers => {
    if (!headers['grpc-status']) return;
    status = {
      'grpc-status': headers['grpc-status'],
      'grpc-message': headers['grpc-message'] ?? '',
    };
  };

  const abortStreams = () => closeStreams(GRPC_UNAVAILABLE);
  response.writeHead(200, { 'content-type': 'application/grpc' }).on('close', abortStreams);
  upstream.on('response', storeStatus).on('trailers', storeStatus).on('error', abortStreams);
  forwardData(request, upstream, 'request').then(() => upstream.end(), abortStreams);
  forwardData(upstream, response, 'response').then(() => closeStreams(status), abortStreams);
};

const createGrpcProxy = ({ port, chooseFault }) => {
  const upstreamSession = http2.connect(`http://${LOOPBACK_HOST}:${port}`);
  return http2
    .createServer((request, response) =>
      forwardStream({ request, response, upstreamSession, chooseFault })
    )
    .on('close', () => upstreamSession.destroy());
};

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
      ? createGrpcProxy({ port, chooseFault })
      : createHttpProxy({ channel: name, port, chooseFault })
  );
