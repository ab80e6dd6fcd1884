import { buildFacilityFields } from '../../support/buildTestFacility.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();
let operator;

const saveFacility = (fields, facilityId = 'lakeside') =>
  server.call(operator, 'saveFacility', { facilityId, fields: buildFacilityFields(fields) });

const setVerification = verification =>
  server.call(operator, 'setFacilityVerification', { facilityId: 'lakeside', verification });

const getFacility = () => server.getDocument('facilities/lakeside');

beforeEach(async () => {
  operator = await server.createUser({ role: 'operator' });
});

test('creates a facility as unverified', async () => {
  await saveFacility();

  expect(await getFacility()).toMatchObject({ verification: 'pending', verified: false });
});

test('refuses a position far outside the region', async () => {
  await expect(saveFacility({ lat: 28.63, lng: 77.22 })).rejects.toMatchObject({
    reason: 'outside_region',
  });
});

test('refuses a verification among the fields', async () => {
  await expect(saveFacility({ verified: true })).rejects.toMatchObject({
    reason: 'invalid_argument',
  });
});

test('gives concurrent saves distinct revisions', async () => {
  await Promise.all(['a', 'b', 'c', 'd'].map(facilityId => saveFacility({}, facilityId)));

  const facilities = await server.listDocuments('facilities');
  expect(new Set(facilities.map(({ revision }) => revision)).size).toBe(4);
});

test('leaves no tombstone for a facility that was never public', async () => {
  await saveFacility();
  await setVerification('rejected');

  expect(await server.listDocuments('facilityTombstones')).toEqual([]);
});

describe('a verified facility', () => {
  beforeEach(async () => {
    await saveFacility();
    await setVerification('verified');
  });

  test('stays verified after an edit', async () => {
    await saveFacility({ name: 'Lakeside Hospital' });

    expect(await getFacility()).toMatchObject({ name: 'Lakeside Hospital', verified: true });
  });

  test('gets a later revision from an edit, although the clock went back', async () => {
    const { revision } = await getFacility();
    server.setTime(0);

    await saveFacility({ priceBand: 'mid' });

    expect((await getFacility()).revision).toBeGreaterThan(revision);
  });

  test('audits only the fields that an edit changed', async () => {
    await saveFacility({ priceBand: 'mid' });

    expect(await server.listDocuments('auditEvents')).toContainEqual(
      expect.objectContaining({ before: { priceBand: 'low' }, after: { priceBand: 'mid' } })
    );
  });

  test('leaves a tombstone when it loses verification', async () => {
    await setVerification('rejected');

    const { revision } = await getFacility();
    expect(await server.listDocuments('facilityTombstones')).toEqual([
      { id: 'lakeside', revision },
    ]);
  });

  test('loses its tombstone when it is verified again', async () => {
    await setVerification('rejected');
    await setVerification('verified');

    expect(await server.listDocuments('facilityTombstones')).toEqual([]);
  });

  test('records one decision when two operators withdraw it at once', async () => {
    await Promise.all([setVerification('rejected'), setVerification('rejected')]);

    const events = await server.listDocuments('auditEvents');
    expect(events.filter(({ after }) => after.verification === 'rejected')).toHaveLength(1);
  });
});
