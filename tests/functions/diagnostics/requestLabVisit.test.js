import { addDays } from '@kushal/domain/common/time.js';

import { HOME_COLLECTION, setUpLab } from '../../support/setUpLab.js';

const { server, users, saveTest, requestVisit, getRequest } = setUpLab();

test('stores a home collection with its own copy of the price and address', async () => {
  await requestVisit(HOME_COLLECTION);

  expect(await getRequest()).toMatchObject({
    status: 'requested',
    test: 'Lipid profile',
    pricePaise: 60000,
    address: { line: '14 Dover Lane', pinCode: '700019' },
    contact: { phone: '+919000000012' },
  });
});

test('creates one request when it is sent twice at once', async () => {
  await Promise.all([requestVisit(), requestVisit()]);

  expect(await server.listDocuments('labRequests')).toHaveLength(1);
});

test.each([
  ['a past date', { date: '2027-01-10' }, 'lab_date_past'],
  ['a price that the patient did not see', { expectedPricePaise: 50000 }, 'test_price_changed'],
  ['home collection without an address', { homeCollection: true }, 'collection_address_required'],
  ['an unknown test', { testId: 'missing' }, 'test_unavailable'],
])('refuses %s', async (description, fields, reason) => {
  await expect(requestVisit(fields)).rejects.toMatchObject({ reason });
});

test.each([
  ['an unserved address', 'addresses/home', { pinCode: '110001' }, 'collection_unserved'],
  ['a paused pin code', 'serviceAreas/700019', { active: false }, 'collection_unserved'],
  ["another user's address", 'addresses/home', { userId: 'other' }, 'not_found'],
  ["another user's profile", 'profiles/patient-id_self', { userId: 'other' }, 'not_found'],
  ['an unverified lab', 'facilities/lab', { verified: false }, 'test_unavailable'],
  ['an inactive test', 'labTests/lipid', { active: false }, 'test_unavailable'],
])('refuses home collection with %s', async (description, documentPath, fields, reason) => {
  await server.updateDocument(documentPath, fields);

  await expect(requestVisit(HOME_COLLECTION)).rejects.toMatchObject({ reason });
});

test('refuses home collection for a test that is taken only at the lab', async () => {
  await saveTest({ homeCollection: false });

  await expect(requestVisit(HOME_COLLECTION)).rejects.toMatchObject({
    reason: 'no_home_collection',
  });
});

test('refuses a second request for the same patient, test and date', async () => {
  await requestVisit();

  await expect(requestVisit({ requestId: 'second' })).rejects.toMatchObject({
    reason: 'duplicate_lab_request',
  });
});

test('refuses an eleventh open request', async () => {
  for (let index = 1; index <= 10; index += 1) {
    await requestVisit({ requestId: `request-${index}`, date: addDays('2027-01-11', index) });
  }

  await expect(requestVisit()).rejects.toMatchObject({ reason: 'too_many_lab_requests' });
});

describe('cancellation by the patient', () => {
  const cancelRequest = user => server.call(user, 'cancelLabRequest', { requestId: 'request' });

  beforeEach(() => requestVisit());

  test('cancels an open request', async () => {
    await cancelRequest(users.patient);

    expect((await getRequest()).status).toBe('cancelled');
  });

  test('refuses another user', async () => {
    await expect(cancelRequest(await server.createUser())).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test('refuses a request that is done', async () => {
    await server.updateDocument('labRequests/request', { status: 'done' });

    await expect(cancelRequest(users.patient)).rejects.toMatchObject({
      reason: 'lab_request_changed',
    });
  });
});
