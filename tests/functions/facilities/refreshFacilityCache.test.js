import { configureStore } from '@reduxjs/toolkit';

import { refreshFacilityCache } from '../../../src/database/facilities/refreshFacilityCache.js';
import { facilitiesReceived, facilitiesReducer } from '../../../src/reducers/facilities.js';
import { buildTestFacility } from '../../support/buildTestFacility.js';
import { setUpRules } from '../../support/setUpRules.js';

const rules = setUpRules();
let store;

/** Refreshes as a guest, under the rules, and returns the ids of the facilities that were read. */
const refreshCache = async () => {
  const dispatch = jest.fn(store.dispatch);
  await refreshFacilityCache({
    firestore: rules.getClient('guest'),
    getState: store.getState,
    dispatch,
  });
  return dispatch.mock.calls
    .filter(([action]) => facilitiesReceived.match(action))
    .flatMap(([{ payload }]) => payload.map(({ id }) => id));
};

const listCachedIds = () => Object.keys(store.getState().facilities.byId);

beforeEach(async () => {
  store = configureStore({ reducer: { facilities: facilitiesReducer }, middleware: () => [] });
  await rules.writeDocuments({
    'facilities/first': buildTestFacility({ revision: 1 }),
    'facilities/second': buildTestFacility({ revision: 2 }),
    'facilities/pending': buildTestFacility({ revision: 3, verified: false }),
  });
});

test('caches only verified facilities', async () => {
  await refreshCache();

  expect(listCachedIds()).toEqual(['first', 'second']);
});

test('reads only the facility that changed', async () => {
  await refreshCache();
  await rules.writeDocuments({ 'facilities/first': buildTestFacility({ revision: 4 }) });

  expect(await refreshCache()).toEqual(['first']);
});

test('drops a facility that has a tombstone', async () => {
  await refreshCache();
  await rules.writeDocuments({
    'facilities/first': buildTestFacility({ revision: 4, verified: false }),
    'facilityTombstones/first': { revision: 4 },
  });

  await refreshCache();

  expect(listCachedIds()).toEqual(['second']);
});

test('keeps a facility that was verified again after its tombstone', async () => {
  await rules.writeDocuments({
    'facilityTombstones/first': { revision: 4 },
    'facilities/first': buildTestFacility({ revision: 5 }),
  });

  await refreshCache();

  expect(listCachedIds()).toContain('first');
});

test('caches 2,000 facilities across pages', async () => {
  const revisions = Array.from({ length: 1998 }, (_, index) => index + 4);
  await rules.writeDocuments(
    Object.fromEntries(
      revisions.map(revision => [`facilities/${revision}`, buildTestFacility({ revision })])
    )
  );

  await refreshCache();

  expect(listCachedIds()).toHaveLength(2000);
});
