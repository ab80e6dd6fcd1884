import { readdirSync, readFileSync } from 'node:fs';

import { createFakeDeviceServices } from '../tests/support/createFakeDeviceServices.js';
import { sessionEnded } from './reducers/session.js';
import { selectAddresses, selectProfiles } from './selectors/account.js';
import { selectPendingBooking, selectStoredUpcoming } from './selectors/appointments.js';
import { selectCartBill, selectIdempotencyKey } from './selectors/cart.js';
import { selectRecentSearches } from './selectors/catalogue.js';
import { selectDraft } from './selectors/chat.js';
import { selectFacilities } from './selectors/facilities.js';
import { selectPendingEntries } from './selectors/outbox.js';
import {
  selectConfirmedAppointments,
  selectDoseLogs,
  selectReminders,
} from './selectors/reminders.js';
import { selectUserId } from './selectors/session.js';
import { selectLanguage } from './selectors/settings.js';
import { createAppStore } from './store.js';

/** Each file is what one storage version held for the sample patient, offline and mid-checkout. */
const FIXTURE_DIRECTORY = 'tests/fixtures/storedState';

const readFixture = fileName =>
  JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
const serializeSlice = slice =>
  JSON.stringify(
    Object.fromEntries(Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]))
  );

const openStore = async (slicesByKey = {}) => {
  const services = createFakeDeviceServices();
  for (const [key, slice] of Object.entries(slicesByKey)) {
    await services.storage.setItem(key, serializeSlice(slice));
  }
  const { store, persistor, rehydration } = createAppStore(services);
  await rehydration;
  return { services, store, persistor };
};

test('a fixture has every persisted slice and property of the current version', async () => {
  const { store } = await openStore();
  const slices = Object.entries(store.getState()).filter(([, slice]) => '_persist' in slice);
  const { _persist: persistence } = store.getState().session;
  const fixture = readFixture(`version${persistence.version}.json`);

  const missingPaths = slices.flatMap(([name, slice]) =>
    Object.keys(slice)
      .filter(key => !(key in (fixture[`persist:${name}`] ?? {})))
      .map(key => `${name}.${key}`)
  );

  expect(missingPaths).toEqual([]);
});

describe.each(readdirSync(FIXTURE_DIRECTORY))('the state of %s', fileName => {
  test('opens with no slice discarded', async () => {
    const { services } = await openStore(readFixture(fileName));

    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  test.each([
    ['user', selectUserId, 'sample-patient'],
    ['language', selectLanguage, 'bn'],
    ['profiles', state => selectProfiles(state).length, 3],
    ['address', state => selectAddresses(state)[0].line, '14 Dover Lane, Kolkata'],
    ['cart, with its unsent line', state => selectCartBill(state).totalPaise, 18688],
    ['order key', selectIdempotencyKey, 'myq20qe5E025tSY6AuTAFm'],
    ['booking key', state => selectPendingBooking(state).idempotencyKey, 'myq20qe6WPWObiwZ6zlKGR'],
    ['next visit', state => selectStoredUpcoming(state).appointments[0].reason, 'ECG review'],
    ['visit alert', state => selectConfirmedAppointments(state)[0].doctorName, 'Ananya Sen'],
    ['reminder', state => selectReminders(state)[0].label, 'Amlodipine 5 mg'],
    ['dose logs', state => Object.keys(selectDoseLogs(state)).length, 2],
    [
      'unsent message',
      state => selectPendingEntries(state)[1].fields.body,
      'আজ সকালে প্রেশার 140/90',
    ],
    [
      'draft',
      state => selectDraft(state, 'sample-patient_sample-doctor'),
      'Should I take it before food?',
    ],
    ['recent search', state => selectRecentSearches(state)[0], 'telvora'],
    ['facility', state => selectFacilities(state)[0].name, 'Lakeside General Hospital'],
  ])('keeps the %s', async (description, selectValue, expectedValue) => {
    const { store } = await openStore(readFixture(fileName));

    expect(selectValue(store.getState())).toBe(expectedValue);
  });

  test('holds nothing of the account after sign-out', async () => {
    const { services, store, persistor } = await openStore(readFixture(fileName));

    store.dispatch(sessionEnded());
    await persistor.flush();

    const keys = await services.storage.getAllKeys();
    const values = await Promise.all(keys.map(services.storage.getItem));
    expect(values.join()).not.toMatch(/sample-(?!hospital)|Rina|Ananya|telvora|myq20/i);
  });
});
