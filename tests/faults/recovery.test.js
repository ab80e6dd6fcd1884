import { CHUNK_BYTES, JPEG_MIME } from '@kushal/domain/records/files.js';

import { bookAppointment } from '../../src/actions/appointments.js';
import { sendMessage } from '../../src/actions/chat.js';
import { saveProfile } from '../../src/actions/account.js';
import { appointmentsApi } from '../../src/database/appointments/appointmentsApi.js';
import { doctorsApi } from '../../src/database/doctors/doctorsApi.js';
import { selectIsOutboxStalled } from '../../src/selectors/outbox.js';
import { decodeDataUri } from '../../src/utilities/dataUri.js';
import { buildFileBytes } from '../support/createTestRecord.js';
import { readServerDocuments } from './support/assertAgreement.js';
import { createPatientFixture } from './support/createPatientFixture.js';
import { LONG_TIMEOUTS, setUpDevices } from './support/setUpDevices.js';
import { waitForAssertion } from './support/waitForAssertion.js';
import { waitForEmptyOutbox } from './support/waitForEmptyOutbox.js';
import { startFaultProxy } from './support/startFaultProxy.js';

const { server, installApp, launchApp } = setUpDevices();

const DROP = { type: 'drop' };

/** Starts a patient's app. `setFaults(chooseFault)` replaces the proxy's choice of faults. */
const startApp = async () => {
  let chooseFault = () => null;
  const fixture = await createPatientFixture(server);
  const proxy = await startFaultProxy(message => chooseFault(message));
  const app = await installApp({ user: fixture.user, proxy, timeouts: { ...LONG_TIMEOUTS } });
  const setFaults = nextChooseFault => {
    chooseFault = nextChooseFault;
  };
  return { ...app, fixture, setFaults };
};

/** Returns a choice of faults that drops the first response after a request with `text`. */
const dropResponseTo = (targetChannel, text) => {
  let hasRequest = false;
  let hasDropped = false;
  return ({ channel, direction, bytes }) => {
    if (channel !== targetChannel || hasDropped) return null;
    hasRequest ||= direction === 'request' && bytes.includes(text);
    hasDropped = hasRequest && direction === 'response';
    return hasDropped ? DROP : null;
  };
};

test('a message whose acknowledgement is lost is stored once and is not shown as refused', async () => {
  const { store, fixture, setFaults } = await startApp();
  setFaults(dropResponseTo('write', 'Good morning'));

  await store.dispatch(sendMessage({ ...fixture.participants, body: 'Good morning' }));
  await waitForEmptyOutbox(store);

  expect((await readServerDocuments(server, fixture)).messages).toHaveLength(1);
});

test.each([
  ['file', 'byteCount'],
  ['chunk', '/chunks/1'],
])('an upload continues when the acknowledgement of its %s is lost', async (part, text) => {
  const { services, fixture, setFaults } = await startApp();
  const [key, bytes] = [`${fixture.user.id}_page`, buildFileBytes(CHUNK_BYTES + 64)];
  setFaults(dropResponseTo('write', text));

  await services.mediaStore.put(key, bytes, JPEG_MIME);

  expect(Buffer.compare(decodeDataUri(await services.mediaStore.getUrl(key)), bytes)).toBe(0);
});

test('an upload that starts before the sign-in is restored succeeds', async () => {
  const { device, fixture, kill } = await startApp();
  await kill();
  const proxy = await startFaultProxy(({ channel }) =>
    channel === 'auth' ? { type: 'delay', delayMs: 100 } : null
  );
  const { services } = await launchApp({ device, proxy });
  const key = `${fixture.user.id}_page`;

  await services.mediaStore.put(key, buildFileBytes(), JPEG_MIME);

  expect((await server.getDocument(`files/${key}`)).userId).toBe(fixture.user.id);
});

test('the outbox drains when every acknowledgement takes longer than the timeout', async () => {
  const { store, services, setFaults } = await startApp();
  services.timeouts.readMs = 50;
  setFaults(({ channel }) => (channel === 'write' ? { type: 'delay', delayMs: 100 } : null));

  await store.dispatch(saveProfile({ name: 'Baba', dob: null, relation: 'parent', sex: null }));
  await waitForEmptyOutbox(store);

  expect(selectIsOutboxStalled(store.getState())).toBe(false);
});

test('a doctor index that arrives after its timeout replaces the error', async () => {
  const { store, services, setFaults } = await startApp();
  const { initiate, select } = doctorsApi.endpoints.getDoctorIndex;
  services.timeouts.readMs = 50;
  setFaults(({ direction }) => (direction === 'request' ? { type: 'delay', delayMs: 100 } : null));

  const { error } = await store.dispatch(initiate());

  expect(error.reason).toBe('unreachable');
  await waitForAssertion(() => expect(select()(store.getState()).isSuccess).toBe(true));
});

test('a slot can be booked again after a booking with a lost response is cancelled', async () => {
  const { store, fixture, setFaults } = await startApp();
  const bookSlot = () =>
    store.dispatch(bookAppointment(fixture.buildBooking(fixture.slotStarts[0])));
  setFaults(dropResponseTo('functions', 'bookAppointment'));
  await expect(bookSlot()).rejects.toMatchObject({ reason: 'unreachable' });
  const [{ id }] = await server.listOwnDocuments('appointments', fixture.user.id);
  await store
    .dispatch(appointmentsApi.endpoints.cancelAppointment.initiate({ appointmentId: id }))
    .unwrap();

  const appointmentId = await bookSlot();

  expect((await server.getDocument(`appointments/${appointmentId}`)).status).toBe('confirmed');
});
