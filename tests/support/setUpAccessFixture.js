import { buildMessage } from '@kushal/domain/chat/threads.js';
import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';
import { buildShare } from '@kushal/domain/records/shares.js';

import { createAppointment } from '../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../dev/seed/doctors/createDoctor.js';
import { handleMessageCreation } from '../../functions/src/chat/handleMessageCreation.js';
import { buildTestFacility } from './buildTestFacility.js';
import { buildTestProduct } from './buildTestProduct.js';
import { createTestFile, createTestRecord } from './createTestRecord.js';
import { setUpServer, TEST_START_TIME } from './setUpServer.js';
import { readAllDocuments } from './readAllDocuments.js';
import { buildTestAddress } from './buildTestAddress.js';

/** Each caller's role claim. The last three no longer have the role that they claim. */
const ROLE_CLAIMS = {
  guest: null,
  owner: 'patient',
  otherPatient: 'patient',
  doctor: 'doctor',
  otherDoctor: 'doctor',
  operator: 'operator',
  suspendedDoctor: 'doctor',
  demotedOperator: 'operator',
  deletedOperator: 'operator',
};

export const ACTORS = Object.keys(ROLE_CLAIMS);

/** Returns the `{ id, role }` with which `actor` calls, or null for the guest. */
export const getActorUser = actor => ROLE_CLAIMS[actor] && { id: actor, role: ROLE_CLAIMS[actor] };

const ACCOUNT_IDS = [
  ...ACTORS.filter(id => !['guest', 'deletedOperator'].includes(id)),
  'applicant',
];

/** Tuesday 10:00 in Kolkata. The doctor's session starts then. */
export const FIRST_SLOT_START = TEST_START_TIME + DAY_MS + 2 * HOUR_MS;

export const SESSION = {
  weekday: 2,
  startTime: '10:00',
  endTime: '13:00',
  durationMin: 30,
  mode: 'clinic',
  emergency: false,
};

export const ORDER_REQUEST = {
  idempotencyKey: 'key',
  lines: [{ productId: 'rx', qty: 1 }],
  addressId: 'owner-address',
  prescriptionRecordId: 'owner-record',
  payMethod: 'online',
  expectedTotalPaise: 8000,
};

export const LAB_TEST = {
  name: 'Lipid profile',
  pricePaise: 60000,
  preparation: '',
  homeCollection: true,
  active: true,
};

export const LAB_REQUEST = {
  requestId: 'requested',
  testId: 'lipid',
  expectedPricePaise: LAB_TEST.pricePaise,
  profileId: 'owner_self',
  date: '2027-01-11',
  homeCollection: true,
  addressId: 'owner-address',
};

const OWNER = { id: 'owner', role: 'patient' };
const OPERATOR = { id: 'operator', role: 'operator' };

const createUsers = async ({ services, createUser, writeDocuments }) => {
  for (const id of ACCOUNT_IDS) {
    await createUser({ id, role: id === 'operator' ? 'operator' : 'patient' });
    await createTestFile({ id: `${id}-file`, userId: id }, services);
  }
  for (const userId of ['owner', 'otherPatient']) {
    await createTestRecord({ id: `${userId}-record`, userId }, services);
    await writeDocuments({ [`addresses/${userId}-address`]: buildTestAddress({ userId }) });
  }
  await createDoctor({ id: 'doctor', template: [SESSION] }, services);
  await createDoctor({ id: 'otherDoctor' }, services);
  await createDoctor({ id: 'suspendedDoctor', verification: 'suspended' }, services);
  await createDoctor({ id: 'applicant', verification: 'pending' }, services);
};

/** Gives the owner the same history with `doctor` and `suspendedDoctor`, and none with another. */
const createCareHistory = async ({ services, writeDocuments, getDocument }) => {
  const record = await getDocument('records/owner-record');
  for (const doctorId of ['doctor', 'suspendedDoctor']) {
    const visit = { doctorId, profileId: 'owner_self', start: TEST_START_TIME };
    const { patient } = await createAppointment(
      { ...visit, id: `${doctorId}-video`, mode: 'video' },
      services
    );
    const doctor = await getDocument(`doctors/${doctorId}`);
    const message = {
      ...buildMessage({ patientUserId: 'owner', doctorId, senderId: 'owner', body: 'Namaskar' }),
      sentAt: new Date(TEST_START_TIME),
    };
    await writeDocuments({
      [`recordShares/owner-record_${doctorId}`]: buildShare({
        record,
        doctor,
        patient,
        grantedAt: 1,
      }),
      [`messages/${doctorId}-message`]: message,
    });
    await handleMessageCreation({ params: {}, data: message }, services);
  }

  const visit = { doctorId: 'doctor', profileId: 'owner_self' };
  await createAppointment({ ...visit, id: 'upcoming', start: FIRST_SLOT_START }, services);
  const start = TEST_START_TIME - DAY_MS;
  await createAppointment({ ...visit, id: 'completed', start, status: 'completed' }, services);
  await writeDocuments({
    'reviews/review': { doctorId: 'doctor', stars: 1, text: 'Late', createdAt: 1 },
    'abuseReports/report': { kind: 'review', status: 'open', reportedUserId: null },
  });
  await services.firestore.doc('doctors/doctor').update({ ratingCount: 1, ratingSum: 1 });
};

/** Places one order, and stores a copy in each state that a callable needs, named after it. */
const createOrders = async ({ call, writeDocuments }) => {
  await writeDocuments({
    'serviceAreas/700019': { pinCode: '700019', active: true },
    'products/rx': buildTestProduct({ rxRequired: true, isCompositionComplete: false }),
  });
  const result = await call(OWNER, 'placeOrder', { ...ORDER_REQUEST, idempotencyKey: 'first' });
  const { id, ...fields } = result.order;
  const order = { ...fields, revision: 0 };
  await writeDocuments({
    'orders/placed': order,
    'orders/approved': { ...order, prescription: { ...order.prescription, status: 'approved' } },
    'orders/rejected': { ...order, prescription: { ...order.prescription, status: 'rejected' } },
    'orders/submitted': { ...order, paymentStatus: 'submitted', paymentRef: '111111111111' },
    'orders/dispatched': { ...order, status: 'out_for_delivery', payMethod: 'cod' },
    'orders/refundDue': { ...order, status: 'cancelled', paymentStatus: 'refund_due' },
  });
};

const createLabRequests = async ({ call, writeDocuments, getDocument }) => {
  await writeDocuments({ 'facilities/lab': buildTestFacility({ type: 'lab' }) });
  await call(OPERATOR, 'saveLabTest', { testId: 'lipid', facilityId: 'lab', fields: LAB_TEST });
  await call(OWNER, 'requestLabVisit', LAB_REQUEST);
  const { id, ...request } = await getDocument('labRequests/requested');
  await writeDocuments({
    'labRequests/scheduled': { ...request, status: 'scheduled', time: '09:00' },
    'labRequests/done': { ...request, status: 'done' },
  });
};

/** Returns every document by its path, except the rate limits' counters. */
const readDatabase = async firestore =>
  Object.fromEntries(
    Object.entries(await readAllDocuments(firestore)).filter(
      ([path]) => !path.startsWith('rateLimits/')
    )
  );

/**
 * Writes the accounts of `ACTORS`, and the owner's documents in every state that a callable acts
 * on. The server's clock must be at `TEST_START_TIME`. Returns the documents by path.
 */
export const createAccessFixture = async server => {
  await createUsers(server);
  await createCareHistory(server);
  await createOrders(server);
  await createLabRequests(server);
  return readDatabase(server.services.firestore);
};

/** Extends `setUpServer` with the access fixture, which is built once and restored for each test. */
export const setUpAccessFixture = () => {
  const server = setUpServer();
  let fixture;

  beforeEach(async () => {
    if (fixture) {
      await server.writeDocuments(fixture);
      return;
    }
    fixture = await createAccessFixture(server);
  });

  return {
    ...server,
    readDatabase: () => readDatabase(server.services.firestore),
    /** Resolves to `allowed`, or to the reason for the refusal. Rethrows an unexpected error. */
    getOutcome: (actor, name, data) =>
      server.call(getActorUser(actor), name, data).then(
        () => 'allowed',
        error => error.reason ?? Promise.reject(error)
      ),
  };
};
