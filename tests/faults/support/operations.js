/* eslint-disable no-param-reassign -- `expected` is the mutable model that operations update. */
import { CHUNK_BYTES, JPEG_MIME } from '@kushal/domain/records/files.js';
import { buildDose } from '@kushal/domain/reminders/doses.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';

import { bookAppointment } from '../../../src/actions/appointments.js';
import { setCartQuantity } from '../../../src/actions/cart.js';
import { sendMessage } from '../../../src/actions/chat.js';
import { completeCheckout, placeOrder } from '../../../src/actions/checkout.js';
import { addRecord } from '../../../src/actions/records.js';
import { answerDoses, deleteReminder, saveReminder } from '../../../src/actions/reminders.js';
import { appointmentsApi } from '../../../src/database/appointments/appointmentsApi.js';
import { ordersApi } from '../../../src/database/orders/ordersApi.js';
import { createPageUploader } from '../../../src/utilities/createPageUploader.js';
import { buildFileBytes } from '../../support/createTestRecord.js';
import { buildTestReminder } from '../../support/buildTestReminder.js';

/** Returns the initial value of `expected`: what the app has told its user is stored. */
export const createExpectedState = () => ({
  cartQuantities: {},
  orders: {},
  appointments: {},
  messageBodies: [],
  recordFiles: {},
  reminderLabels: {},
  doseStatuses: {},
});

const listOpenIds = documentsById =>
  Object.keys(documentsById).filter(id => !documentsById[id].isCancelled);

const changeCart = ({ fixture, expected, random }) => {
  const product = random.drawItem(fixture.products);
  const quantity = random.drawInteger(0, 4);
  return {
    run: ({ store }) => store.dispatch(setCartQuantity({ product, quantity })),
    acknowledge: () => {
      if (quantity > 0) expected.cartQuantities[product.id] = quantity;
      else delete expected.cartQuantities[product.id];
    },
  };
};

const orderCart = ({ fixture: { addressId }, expected }) =>
  Object.keys(expected.cartQuantities).length > 0 && {
    isRequest: true,
    run: ({ store }) => store.dispatch(placeOrder({ addressId, payMethod: 'cod' })),
    acknowledge: async ({ order }, { store, persistor }) => {
      expected.orders[order.id] = { quantities: expected.cartQuantities, isCancelled: false };
      expected.cartQuantities = {};
      await store.dispatch(completeCheckout(order));
      await persistor.flush();
    },
  };

const buildCancellation = ({ documentsById, random, endpoint, idName }) => {
  const id = random.drawItem(listOpenIds(documentsById));
  return (
    id && {
      isRequest: true,
      run: ({ store }) => store.dispatch(endpoint.initiate({ [idName]: id })).unwrap(),
      acknowledge: () => Object.assign(documentsById[id], { isCancelled: true }),
    }
  );
};

const cancelOrder = ({ expected, random }) =>
  buildCancellation({
    documentsById: expected.orders,
    random,
    endpoint: ordersApi.endpoints.cancelOrder,
    idName: 'orderId',
  });

const cancelAppointment = ({ expected, random }) =>
  buildCancellation({
    documentsById: expected.appointments,
    random,
    endpoint: appointmentsApi.endpoints.cancelAppointment,
    idName: 'appointmentId',
  });

const bookSlot = ({ fixture, expected: { appointments }, random }) => {
  const bookedStarts = listOpenIds(appointments).map(id => appointments[id].start);
  const start = random.drawItem(fixture.slotStarts.filter(other => !bookedStarts.includes(other)));
  return (
    start && {
      isRequest: true,
      run: ({ store }) => store.dispatch(bookAppointment(fixture.buildBooking(start))),
      acknowledge: id => {
        expect(appointments).not.toHaveProperty([id]);
        appointments[id] = { start, isCancelled: false };
      },
    }
  );
};

const writeMessage = ({ fixture, expected, label }) => ({
  run: ({ store }) => store.dispatch(sendMessage({ ...fixture.participants, body: label })),
  acknowledge: () => expected.messageBodies.push(label),
});

/** A restart closes the form with its pages, so the user does not retry after one. */
const uploadRecord = ({ fixture: { profileId }, expected, random, label }) => {
  const pages = [random.drawItem([2000, 9000, CHUNK_BYTES + 500]), 3000].map((size, index) => ({
    id: index,
    bytes: buildFileBytes(size),
    mime: JPEG_MIME,
  }));
  const file = { pages, isAcknowledged: false };
  const details = { profileId, type: 'report', title: label, date: '2026-12-01' };
  let uploader;
  expected.recordFiles[label] = file;
  return {
    isRequest: true,
    isAbandonedByRestart: true,
    run: async ({ store, services }) => {
      uploader ??= createPageUploader(services.mediaStore);
      const fileIds = await uploader.uploadPages(pages, () => {});
      const record = { ...details, conditionCode: null, conditionTitle: null, fileIds };
      await uploader.attachFiles(pages, () =>
        store.dispatch(addRecord({ ...record, id: uploader.uploadId }))
      );
    },
    acknowledge: () => {
      file.isAcknowledged = true;
    },
  };
};

const writeReminder = ({ fixture: { user, profileId }, expected, random, label }) => {
  const id = `${user.id}-${random.drawInteger(1, 4)}`;
  const form = buildTestReminder({ profileId, label, tabletCount: null });
  return {
    run: ({ store }) => store.dispatch(saveReminder({ id, form })),
    acknowledge: () => {
      expected.reminderLabels[id] = label;
    },
  };
};

const removeReminder = ({ expected, random }) => {
  const id = random.drawItem(Object.keys(expected.reminderLabels));
  return (
    id && {
      run: ({ store }) => store.dispatch(deleteReminder(id)),
      acknowledge: () => delete expected.reminderLabels[id],
    }
  );
};

const answerDose = ({ fixture, expected, random }) => {
  const id = random.drawItem(Object.keys(expected.reminderLabels));
  const date = getLocalDate(Date.now(), -random.drawInteger(0, 2));
  const dose = buildDose({ id, userId: fixture.user.id }, { date }, '08:00');
  const status = random.drawItem(['taken', 'skipped']);
  return (
    id && {
      run: ({ store }) => store.dispatch(answerDoses([dose], status)),
      acknowledge: () => {
        expected.doseStatuses[dose.id] = status;
      },
    }
  );
};

/**
 * Each builder takes `{ fixture, expected, random, label }` and returns an operation, or a falsy
 * value when none is possible. `run(app)` does what the page does, and `acknowledge(result, app)`
 * records its success in `expected`. An operation with `isRequest` waits for the server.
 */
export const OPERATION_BUILDERS = {
  changeCart,
  orderCart,
  cancelOrder,
  bookSlot,
  cancelAppointment,
  writeMessage,
  uploadRecord,
  writeReminder,
  removeReminder,
  answerDose,
};
