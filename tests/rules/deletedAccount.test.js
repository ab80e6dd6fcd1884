import { buildMessage } from '@kushal/domain/chat/threads.js';
import { serverTimestamp } from 'firebase/firestore';

import { setUpRules } from '../support/setUpRules.js';

const rules = setUpRules();

describe('a token of a deleted account', () => {
  const message = buildMessage({
    patientUserId: 'owner',
    doctorId: 'doctor',
    senderId: 'owner',
    body: 'Namaskar',
  });

  test.each([
    ['cartItems/owner_tablet', { userId: 'owner', productId: 'tablet', qty: 1 }],
    ['messages/new', { ...message, sentAt: serverTimestamp() }],
  ])('cannot create %s', async (documentPath, fields) => {
    await rules.deleteDocument('users/owner');

    expect(await rules.canSet('owner', documentPath, fields)).toBe(false);
  });

  test("cannot read an operator's documents", async () => {
    await rules.writeDocuments({ 'orders/stored': { userId: 'owner' } });
    await rules.deleteDocument('users/operator');

    expect(await rules.listReaders('orders/stored')).toEqual(['owner']);
  });

  test("cannot read a doctor's documents", async () => {
    await rules.writeDocuments({ 'appointments/stored': { userId: 'owner', doctorId: 'doctor' } });
    await rules.deleteDocument('doctors/doctor');

    expect(await rules.listReaders('appointments/stored')).toEqual(['owner']);
  });
});

test.each([
  ['orders/stored', { userId: null }, ['operator']],
  ['labRequests/stored', { userId: null }, ['operator']],
  ['files/stored', { userId: null, kind: 'order' }, ['operator']],
  ['appointments/stored', { userId: null, doctorId: null }, []],
])('a guest does not own the anonymised %s', async (documentPath, fields, expectedReaders) => {
  await rules.writeDocuments({ [documentPath]: fields });

  expect(await rules.listReaders(documentPath)).toEqual(expectedReaders);
});
