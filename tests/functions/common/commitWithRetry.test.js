import {
  commitWithRetry,
  updateIfUnchanged,
} from '../../../functions/src/common/commitWithRetry.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

test('20 concurrent read-modify-write operations lose no update', async () => {
  const { firestore } = server.services;
  await server.writeDocuments({ 'counters/one': { count: 0 } });
  const incrementCounter = () =>
    commitWithRetry(firestore, async batch => {
      const snapshot = await firestore.doc('counters/one').get();
      updateIfUnchanged(batch, snapshot, { count: snapshot.get('count') + 1 });
    });

  await Promise.all(Array.from({ length: 20 }, incrementCounter));

  expect(await server.getDocument('counters/one')).toMatchObject({ count: 20 });
});
