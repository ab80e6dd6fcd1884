import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';

import { appointmentsApi } from '../../../src/database/appointments/appointmentsApi.js';
import { chatApi } from '../../../src/database/chat/chatApi.js';
import { ordersApi } from '../../../src/database/orders/ordersApi.js';
import { recordsApi } from '../../../src/database/records/recordsApi.js';
import { decodeDataUri } from '../../../src/utilities/dataUri.js';
import { INITIAL_STOCK } from './createPatientFixture.js';

const ITEM_LIMIT = 100;
const REPLICATED_COLLECTIONS = ['cartItems', 'reminders', 'doseLogs'];

const mapDocuments = (documents, toEntry) => Object.fromEntries(documents.map(toEntry));

const mapQuantities = lines => mapDocuments(lines, ({ productId, qty }) => [productId, qty]);

const listLiveQueries = ({ participants }) => [
  ['orders', ordersApi.endpoints.watchOrders, {}],
  ['appointments', appointmentsApi.endpoints.watchAppointmentHistory, {}],
  ['messages', chatApi.endpoints.watchMessages, participants],
  ['records', recordsApi.endpoints.watchRecords, {}],
];

/** Subscribes to the lists that the pages show, so that they live through the faults. */
export const subscribeToLists = (store, fixture) =>
  listLiveQueries(fixture).forEach(([, endpoint, filters]) =>
    store.dispatch(endpoint.initiate({ ...filters, itemLimit: ITEM_LIMIT }))
  );

/** Resolves to the patient's documents on the server, by collection. */
export const readServerDocuments = async (server, { user, doctor }) => {
  const names = [...REPLICATED_COLLECTIONS, 'orders', 'appointments', 'records'];
  const entries = await Promise.all(
    names.map(async name => [name, await server.listOwnDocuments(name, user.id)])
  );
  const { docs } = await server.services.firestore
    .collection('messages')
    .where('doctorId', '==', doctor.id)
    .get();
  const messages = docs
    .map(snapshot => ({ ...snapshot.data(), id: snapshot.id }))
    .map(message => ({ ...message, sentAt: message.sentAt.toMillis() }))
    .sort((first, second) => first.sentAt - second.sentAt);
  return { ...Object.fromEntries(entries), messages };
};

/** Asserts that the server holds each acknowledged write exactly once, and nothing else. */
export const assertServerDocuments = (documents, { recordFiles, ...expected }) => {
  expect({
    cartQuantities: mapQuantities(documents.cartItems),
    orders: mapDocuments(documents.orders, ({ id, items, status }) => [
      id,
      { quantities: mapQuantities(items), isCancelled: status === 'cancelled' },
    ]),
    appointments: mapDocuments(documents.appointments, ({ id, start, status }) => [
      id,
      { start, isCancelled: !isActiveAppointment({ status }) },
    ]),
    messageBodies: documents.messages.map(({ body }) => body),
    reminderLabels: mapDocuments(documents.reminders, ({ id, label }) => [id, label]),
    doseStatuses: mapDocuments(documents.doseLogs, ({ id, status }) => [id, status]),
  }).toEqual(expected);

  // An upload that a restart interrupted may or may not have arrived.
  const titles = documents.records.map(({ title }) => title);
  const expectedTitles = Object.keys(recordFiles).filter(
    title => recordFiles[title].isAcknowledged || titles.includes(title)
  );
  expect(titles.sort()).toEqual(expectedTitles.sort());
};

export const assertStock = async (server, { products }, { orders }) => {
  for (const { id } of products) {
    const soldCount = Object.values(orders)
      .filter(({ isCancelled }) => !isCancelled)
      .reduce((total, { quantities }) => total + (quantities[id] ?? 0), 0);
    expect((await server.getDocument(`products/${id}`)).stock).toBe(INITIAL_STOCK - soldCount);
  }
};

export const assertRecordFiles = async (mediaStore, records, { recordFiles }) => {
  const toBase64 = bytes => Buffer.from(bytes).toString('base64');
  for (const { title, fileIds } of records) {
    const uris = await Promise.all(fileIds.map(fileId => mediaStore.getUrl(fileId)));
    expect(uris.map(decodeDataUri).map(toBase64)).toEqual(
      recordFiles[title].pages.map(({ bytes }) => toBase64(bytes))
    );
  }
};

/** Asserts that the replica and the subscribed lists equal the server's `documents`. */
export const assertDeviceDocuments = (state, fixture, documents) => {
  const indexById = list => mapDocuments(list, document => [document.id, document]);
  REPLICATED_COLLECTIONS.forEach(name => {
    expect(state.replica.documents[name]).toEqual(indexById(documents[name]));
  });
  listLiveQueries(fixture).forEach(([name, endpoint, filters]) => {
    const { data, error } = endpoint.select({ ...filters, itemLimit: ITEM_LIMIT })(state);
    expect(error).toBeUndefined();
    expect(indexById(data)).toEqual(indexById(documents[name]));
  });
};
