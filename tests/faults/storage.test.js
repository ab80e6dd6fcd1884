import { act, screen } from '@testing-library/react-native';

import { saveProfile } from '../../src/actions/account.js';
import { setCartQuantity } from '../../src/actions/cart.js';
import { placeOrder } from '../../src/actions/checkout.js';
import { saveReminder } from '../../src/actions/reminders.js';
import { bookingStarted } from '../../src/reducers/appointments.js';
import { searchUsed } from '../../src/reducers/catalogue.js';
import { draftChanged } from '../../src/reducers/chat.js';
import { confirmedAppointmentsReceived } from '../../src/reducers/reminders.js';
import { routeRequested } from '../../src/reducers/runtime.js';
import { SLICE_SCHEMAS } from '../../src/reducers/storedStateSchemas.js';
import { FACILITY_ROUTES } from '../../src/routes/facilities.js';
import { selectCartLineCount } from '../../src/selectors/cart.js';
import { selectFacilitiesUpdatedAt } from '../../src/selectors/facilities.js';
import { selectOutboxEntries } from '../../src/selectors/outbox.js';
import { selectReminders } from '../../src/selectors/reminders.js';
import { selectAuthenticatedUserId, selectUserId } from '../../src/selectors/session.js';
import { createAppStore } from '../../src/store.js';
import { buildTestReminder } from '../support/buildTestReminder.js';
import { createFakeDeviceServices } from '../support/createFakeDeviceServices.js';
import { AUTH_STORAGE_KEY } from './support/createAuthPersistence.js';
import { createPatientFixture } from './support/createPatientFixture.js';
import { setUpDevices } from './support/setUpDevices.js';
import { waitForAssertion } from './support/waitForAssertion.js';
import { waitForEmptyOutbox } from './support/waitForEmptyOutbox.js';
import { startOutageProxy } from './support/startOutageProxy.js';

const { server, installApp, launchApp } = setUpDevices();

const PROFILE = { name: 'Baba', dob: null, relation: 'parent', sex: null };
const SLICE_NAMES = Object.keys(SLICE_SCHEMAS);

const mapValues = (object, getValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, getValue(value, key)]));

/** redux-persist stores each field of a slice as JSON inside a JSON object. */
const changeFields = getValue => text =>
  JSON.stringify(
    mapValues(JSON.parse(text), (fieldText, name) =>
      name === '_persist' ? fieldText : JSON.stringify(getValue(JSON.parse(fieldText)))
    )
  );

const replaceItems = item => value => {
  if (Array.isArray(value)) return value.map(() => item);
  return value && typeof value === 'object' ? mapValues(value, () => item) : value;
};

const CORRUPTIONS = {
  'truncated JSON': text => text.slice(0, -7),
  'null in place of the object': () => 'null',
  'null in each field': changeFields(() => null),
  'text in each field': changeFields(() => 'text'),
  'null in each item': changeFields(replaceItems(null)),
  'an empty object in each item': changeFields(replaceItems({})),
};

let fixture;
let storedItems;

const createDevice = async items => {
  const device = createFakeDeviceServices();
  await Promise.all(Object.entries(items).map(([key, text]) => device.storage.setItem(key, text)));
  return device;
};

const loadSlices = async items => {
  const { store, persistor, rehydration } = createAppStore(await createDevice(items));
  await rehydration;
  persistor.pause();
  return mapValues(SLICE_SCHEMAS, (schema, name) => store.getState()[name]);
};

const launchWithScreens = async device =>
  launchApp({ device, proxy: await startOutageProxy(), hasScreens: true });

// redux-persist logs each value that it cannot parse or store.
beforeAll(() => ['log', 'error'].map(name => jest.spyOn(console, name).mockImplementation()));

// Uses the app until every slice holds data, and keeps what the device stored.
beforeAll(async () => {
  fixture = await createPatientFixture(server);
  const { user, profileId, products } = fixture;
  const { store, persistor, device, kill } = await installApp({
    user,
    proxy: await startOutageProxy(),
  });
  const form = buildTestReminder({ profileId, tabletCount: null });
  await store.dispatch(saveReminder({ form }));
  await store.dispatch(setCartQuantity({ product: products[0], quantity: 2 }));
  await waitForEmptyOutbox(store);
  await waitForAssertion(() => {
    expect(selectFacilitiesUpdatedAt(store.getState())).not.toBeNull();
    expect(Object.keys(store.getState().replica.receivedAt)).toHaveLength(5);
  });

  device.networkMonitor.setOnline(false);
  await store.dispatch(saveProfile(PROFILE));
  const appointment = { id: 'visit', status: 'confirmed', start: 1, mode: 'clinic' };
  [
    bookingStarted({ bookingKey: 'booking', idempotencyKey: 'key' }),
    searchUsed('telvora'),
    draftChanged({ threadId: 'thread', text: 'Good morning' }),
    confirmedAppointmentsReceived([appointment]),
  ].forEach(store.dispatch);
  await persistor.flush();
  await kill();

  const keys = await device.storage.getAllKeys();
  const texts = await Promise.all(keys.map(key => device.storage.getItem(key)));
  storedItems = Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
});

test('every persisted slice has a schema', () => {
  const sliceKeys = Object.keys(storedItems).filter(key => key.startsWith('persist:'));

  expect(sliceKeys.sort()).toEqual(SLICE_NAMES.map(name => `persist:${name}`).sort());
});

describe.each(SLICE_NAMES)('the stored %s slice', name => {
  const key = `persist:${name}`;

  test('is restored when it is intact', async () => {
    const slices = await loadSlices(storedItems);

    expect(slices[name]).toEqual(mapValues(JSON.parse(storedItems[key]), text => JSON.parse(text)));
  });

  test.each(Object.keys(CORRUPTIONS))('is the only one to be reset by %s', async corruption => {
    const [intactSlices, initialSlices] = [await loadSlices(storedItems), await loadSlices({})];

    const slices = await loadSlices({
      ...storedItems,
      [key]: CORRUPTIONS[corruption](storedItems[key]),
    });

    expect(slices).toEqual({ ...intactSlices, [name]: initialSlices[name] });
  });

  test('leaves the app usable and the account complete when it is corrupt', async () => {
    const corruptText = CORRUPTIONS['null in each item'](storedItems[key]);
    const { store } = await launchWithScreens(
      await createDevice({ ...storedItems, [key]: corruptText })
    );

    await waitForAssertion(() => {
      expect(selectAuthenticatedUserId(store.getState())).toBe(fixture.user.id);
      expect(selectReminders(store.getState())).toHaveLength(1);
      expect(selectCartLineCount(store.getState())).toBe(1);
    });
    await act(async () => store.dispatch(routeRequested({ name: FACILITY_ROUTES.EMERGENCY })));
    expect(await screen.findAllByRole('button', { name: /112/ })).not.toEqual([]);
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});

test.each(['{"uid":', '{"uid":7}'])('a stored sign-in of %s ends the session', async text => {
  const device = await createDevice({ ...storedItems, [AUTH_STORAGE_KEY]: text });

  const { store } = await launchWithScreens(device);

  await waitForAssertion(() => expect(selectUserId(store.getState())).toBeNull());
});

describe('after a launch with a full device store', () => {
  const launchWithFullStore = async () => {
    const device = await createDevice(storedItems);
    device.storage.setItem.mockRejectedValue(new Error('database or disk is full'));
    return { ...(await launchWithScreens(device)), device };
  };

  test('the user is told', async () => {
    await launchWithFullStore();

    expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen();
  });

  test('a change reaches the server', async () => {
    const { store } = await launchWithFullStore();

    const id = await store.dispatch(saveProfile({ ...PROFILE, name: 'Ma' }));
    await waitForEmptyOutbox(store);

    expect((await server.getDocument(`profiles/${id}`)).name).toBe('Ma');
  });

  test('the next launch does not repeat a sent change over a newer one', async () => {
    const { store, persistor, device, kill } = await launchWithFullStore();
    const [{ documentId: id }] = selectOutboxEntries(store.getState());
    await store.dispatch(saveProfile({ ...PROFILE, id, name: 'Dadu' }));
    await waitForEmptyOutbox(store);
    await persistor.flush();
    await kill();

    await waitForEmptyOutbox((await launchWithScreens(device)).store);

    expect((await server.getDocument(`profiles/${id}`)).name).toBe('Dadu');
  });

  test('an order can be placed', async () => {
    const { store } = await launchWithFullStore();

    await store.dispatch(placeOrder({ addressId: fixture.addressId, payMethod: 'cod' }));

    expect(await server.listOwnDocuments('orders', fixture.user.id)).toHaveLength(1);
  });
});
