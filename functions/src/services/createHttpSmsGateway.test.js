import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createHttpSmsGateway } from './createHttpSmsGateway.js';

const message = { to: '+919830000000', text: 'কোড 123456' };

/** Sends `message` to a local server that responds with `status`, and returns its request. */
const sendToServer = async status => {
  let receivedRequest;
  const server = createServer(async (request, response) => {
    receivedRequest = {
      method: request.method,
      authorization: request.headers.authorization,
      body: await json(request),
    };
    response.writeHead(status, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = createHttpSmsGateway({
    url: `http://127.0.0.1:${server.address().port}/`,
    token: 'secret',
  });
  await gateway.sendMessage(message).finally(() => server.close());
  return receivedRequest;
};

test('posts the message as JSON with the bearer token', async () => {
  expect(await sendToServer(200)).toEqual({
    method: 'POST',
    authorization: 'Bearer secret',
    body: message,
  });
});

test('rejects when the gateway refuses', async () => {
  await expect(sendToServer(503)).rejects.toThrow('status 503');
});
