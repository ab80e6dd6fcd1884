import http2 from 'node:http2';

import { LOOPBACK_HOST } from '../../dev/environment.js';

const GRPC_UNAVAILABLE = { 'grpc-status': '14' };

/** In megabytes. The default of 10 is less than the largest stored file. */
const SESSION_OPTIONS = { maxSessionMemory: 256 };

const forwardStream = ({ request, response, upstreamSession, transformData }) => {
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
    const chunks = source.iterator({ destroyOnReturn: false });
    for await (const bytes of transformData(chunks, { path: request.url, direction })) {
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

/**
 * Returns a server that forwards gRPC calls to `port` on loopback. Each direction of a call passes
 * through the async generator `transformData(chunks, { path, direction })`, where `direction` is
 * request or response. When it throws, the call ends with the status UNAVAILABLE.
 */
export const createGrpcProxy = ({ port, transformData }) => {
  const upstreamSessions = new WeakMap();

  const connectUpstream = session => {
    const upstreamSession = http2.connect(`http://${LOOPBACK_HOST}:${port}`, SESSION_OPTIONS);
    upstreamSession.on('error', () => session.destroy()).on('close', () => session.destroy());
    session.on('close', () => upstreamSession.destroy());
    upstreamSessions.set(session, upstreamSession);
  };

  return http2
    .createServer(SESSION_OPTIONS, (request, response) => {
      const upstreamSession = upstreamSessions.get(request.stream.session);
      forwardStream({ request, response, upstreamSession, transformData });
    })
    .on('session', connectUpstream);
};
