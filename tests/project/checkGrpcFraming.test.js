import { buffer as readBytes } from 'node:stream/consumers';

import { checkGrpcFraming } from '../support/checkGrpcFraming.js';

const MESSAGE = Buffer.from([0, 0, 0, 0, 3, 10, 20, 30]);

test('passes messages on unchanged when chunks split them', async () => {
  const bytes = Buffer.concat([MESSAGE, MESSAGE]);
  const chunks = [bytes.subarray(0, 2), bytes.subarray(2, 14), bytes.subarray(14)];

  expect(await readBytes(checkGrpcFraming(chunks))).toEqual(bytes);
});

test('passes on no message of a chunk in which a prefix lost bytes', async () => {
  const chunks = [Buffer.concat([MESSAGE, MESSAGE.subarray(4), MESSAGE])];

  await expect(checkGrpcFraming(chunks).next()).rejects.toThrow('Invalid gRPC prefix: flag 3');
});
