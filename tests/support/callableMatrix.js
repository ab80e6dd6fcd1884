import { HOUR_MS } from '@kushal/domain/common/time.js';

import { issueCode } from '../../functions/src/account/signInCodes.js';
import { buildFacilityFields } from './buildTestFacility.js';
import {
  ANY_ACCOUNT,
  ANY_DOCTOR,
  buildOutcomes,
  EVERYONE,
  OPERATOR,
  OWNER,
  OWNER_OR_DOCTOR,
  OWNERS_DOCTOR,
} from './expectedOutcomes.js';
import {
  ACTORS,
  FIRST_SLOT_START,
  LAB_REQUEST,
  LAB_TEST,
  ORDER_REQUEST,
  SESSION,
} from './setUpAccessFixture.js';
import { TEST_START_TIME } from './setUpServer.js';

const NOTE = 'Checked by phone';
const UTR = '123456789012';
const THREAD = { patientUserId: 'owner', doctorId: 'doctor' };
const FREE_SLOT = { start: FIRST_SLOT_START + HOUR_MS, mode: 'clinic' };
const APPLICATION = { doctorId: 'applicant', submittedAt: TEST_START_TIME };
const CREDENTIALS = {
  name: 'Mita Roy',
  specialization: 'cardiologist',
  qualifications: 'MBBS',
  council: 'WBMC',
  regNumber: '12345',
};
const CLINIC = {
  clinicAddress: '2 Lake Road',
  clinicLocality: 'Ballygunge',
  clinicPinCode: '700019',
  clinicPhone: '+913300000000',
  feePaise: 50000,
  lat: 22.528,
  lng: 88.366,
};
const PRODUCT = {
  name: 'Sample Balm',
  category: 'health',
  composition: '',
  isCompositionComplete: true,
  packLabel: '',
  manufacturer: '',
  supplierId: null,
  rxRequired: false,
  drugSchedule: 'none',
  mrpPaise: 8500,
  discountPct: 0,
  active: true,
  itemCode: null,
  stock: 1,
};
const PRESCRIPTION_ITEM = {
  productId: 'rx',
  name: 'Sample',
  doseAmount: 1,
  doseUnit: 'tablet',
  times: ['08:00'],
  foodTiming: 'any',
  dayCount: 5,
};
const TIP = { topic: 'seniors', title: 'Walking', body: 'Walk daily.', doctorNote: 'Ask first.' };

const encodeBase64 = text => Buffer.from(text).toString('base64');

const PRICE_LIST = {
  fileName: 'prices.csv',
  fileBase64: encodeBase64('Name,MRP\nSample Soap,20'),
  defaultStock: 0,
  defaultDiscountPct: 0,
  confirmCompositions: false,
};
const FACILITY_TABLE = 'name,type,lat,lng,phone\nPark Clinic,hospital,22.55,88.35,03300000002';

const buildOrderAction = (orderId, values) => ({ orderId, revision: 0, ...values });

const buildCodeRequest = async (actor, { services }) => {
  const identifier = `+91983000000${ACTORS.indexOf(actor)}`;
  return { identifier, code: await issueCode(identifier, services) };
};

const buildSignInRequest = async (actor, server) => ({
  ...(await buildCodeRequest(actor, server)),
  language: 'en',
});

const buildImportRequest = async (actor, { call }) => {
  const operator = { id: 'operator', role: 'operator' };
  const { importId } = await call(operator, 'previewPriceList', PRICE_LIST);
  return { importId };
};

const buildApplication = actor => ({
  credentials: CREDENTIALS,
  clinic: CLINIC,
  certificateFileIds: [`${actor}-file`],
});

/**
 * Each callable's expected outcomes, with valid data for the documents of `setUpAccessFixture`.
 * The data is an object, or a function of the actor and the server.
 */
export const CALLABLE_MATRIX = {
  getSignInOptions: [EVERYONE, {}],
  requestSignInCode: [EVERYONE, { identifier: 'owner@example.com', language: 'en' }],
  verifySignInCode: [EVERYONE, buildSignInRequest],
  addSignInIdentifier: [ANY_ACCOUNT, buildCodeRequest],
  completeSignUp: [ANY_ACCOUNT, { name: 'Mita Roy' }],
  refreshSession: [ANY_ACCOUNT, {}],
  markNotificationsRead: [ANY_ACCOUNT, {}],
  exportMyData: [ANY_ACCOUNT, {}],
  deleteMyAccount: [ANY_ACCOUNT, {}],
  saveServiceAreas: [OPERATOR, { pinCodes: ['700029'], active: true }],
  saveTip: [OPERATOR, { ...TIP, articleId: 'walking', language: 'en', isPublished: true }],

  createProduct: [OPERATOR, PRODUCT],
  updateProduct: [OPERATOR, { productId: 'rx', changes: { discountPct: 50 } }],
  adjustStock: [
    OPERATOR,
    { productId: 'rx', difference: 1, reason: 'received', idempotencyKey: 'key' },
  ],
  confirmCompositions: [OPERATOR, { productIds: ['rx'] }],
  saveSupplier: [OPERATOR, { supplierId: null, name: 'Hooghly', kind: 'supplier', active: true }],
  previewPriceList: [OPERATOR, PRICE_LIST],
  applyPriceList: [OPERATOR, buildImportRequest],

  placeOrder: [buildOutcomes('address_not_found', { owner: 'allowed' }), ORDER_REQUEST],
  cancelOrder: [OWNER, { orderId: 'placed' }],
  submitOrderUtr: [OWNER, { orderId: 'placed', utr: UTR }],
  switchOrderToCash: [OWNER, { orderId: 'placed' }],
  replaceOrderPrescription: [OWNER, { orderId: 'rejected', recordId: 'owner-record' }],
  approveOrderPrescription: [OPERATOR, buildOrderAction('placed')],
  rejectOrderPrescription: [OPERATOR, buildOrderAction('placed', { note: NOTE })],
  advanceOrder: [OPERATOR, buildOrderAction('approved', { batches: [] })],
  recordFailedDelivery: [OPERATOR, buildOrderAction('dispatched', { note: NOTE })],
  cancelOrderAsOperator: [OPERATOR, buildOrderAction('placed', { note: NOTE })],
  matchOrderPayment: [OPERATOR, buildOrderAction('placed', { utr: UTR })],
  rejectOrderUtr: [OPERATOR, buildOrderAction('submitted')],
  recordOrderCash: [OPERATOR, buildOrderAction('dispatched')],
  markOrderRefunded: [OPERATOR, buildOrderAction('refundDue', { note: NOTE })],

  submitDoctorApplication: [
    { ...ANY_ACCOUNT, operator: 'operator_cannot_apply', suspendedDoctor: 'doctor_suspended' },
    buildApplication,
  ],
  saveSchedule: [ANY_DOCTOR, { template: [SESSION], exceptions: [] }],
  updateClinic: [ANY_DOCTOR, CLINIC],
  updateDoctorSettings: [ANY_DOCTOR, { autoConfirm: true }],
  approveDoctor: [OPERATOR, APPLICATION],
  rejectDoctor: [OPERATOR, { ...APPLICATION, reason: NOTE }],
  suspendDoctor: [OPERATOR, { doctorId: 'doctor', reason: NOTE }],
  reinstateDoctor: [OPERATOR, { doctorId: 'suspendedDoctor' }],

  bookAppointment: [
    buildOutcomes('booking_profile_missing', { owner: 'allowed', doctor: 'own_slot' }),
    {
      ...FREE_SLOT,
      doctorId: 'doctor',
      profileId: 'owner_self',
      reason: '',
      idempotencyKey: 'key',
    },
  ],
  rescheduleAppointment: [OWNER, { ...FREE_SLOT, appointmentId: 'upcoming' }],
  cancelAppointment: [OWNER, { appointmentId: 'upcoming' }],
  setAppointmentStatus: [
    OWNERS_DOCTOR,
    { appointmentId: 'upcoming', start: FIRST_SLOT_START, status: 'cancelled', reason: NOTE },
  ],
  submitReview: [OWNER, { appointmentId: 'completed', stars: 5, text: '' }],
  reportReview: [ANY_ACCOUNT, { reviewId: 'review', reason: NOTE }],
  removeReview: [OPERATOR, { reviewId: 'review' }],

  deleteRecord: [buildOutcomes('ignored', { owner: 'allowed' }), { recordId: 'owner-record' }],
  revokeShare: [
    buildOutcomes('ignored', { owner: 'allowed' }),
    { recordId: 'owner-record', doctorId: 'doctor' },
  ],
  writePrescription: [
    OWNERS_DOCTOR,
    { recordId: 'new', appointmentId: 'completed', items: [PRESCRIPTION_ITEM], advice: '' },
  ],

  markThreadRead: [OWNER_OR_DOCTOR, THREAD],
  setThreadBlocked: [OWNER_OR_DOCTOR, { ...THREAD, isBlocked: true }],
  reportChat: [OWNER_OR_DOCTOR, { ...THREAD, reason: NOTE }],
  resolveAbuseReport: [OPERATOR, { reportId: 'report', resolution: 'dismissed' }],
  joinVideoVisit: [OWNER_OR_DOCTOR, { appointmentId: 'doctor-video' }],

  saveFacility: [OPERATOR, { facilityId: 'new', fields: buildFacilityFields() }],
  setFacilityVerification: [OPERATOR, { facilityId: 'lab', verification: 'rejected' }],
  importFacilities: [OPERATOR, { fileBase64: encodeBase64(FACILITY_TABLE), isDryRun: false }],

  saveLabTest: [OPERATOR, { testId: 'lipid', facilityId: 'lab', fields: LAB_TEST }],
  requestLabVisit: [OWNER, { ...LAB_REQUEST, requestId: 'new', date: '2027-01-12' }],
  cancelLabRequest: [OWNER, { requestId: 'requested' }],
  scheduleLabRequest: [
    OPERATOR,
    { requestId: 'requested', expectedStatus: 'requested', date: '2027-01-12', time: '09:00' },
  ],
  completeLabRequest: [OPERATOR, { requestId: 'scheduled' }],
  declineLabRequest: [OPERATOR, { requestId: 'requested', reason: NOTE }],
  attachLabReport: [OPERATOR, { requestId: 'done', fileIds: ['operator-file'] }],
};

export const getExpectedOutcomes = name => CALLABLE_MATRIX[name][0];

export const buildCallData = async (name, actor, server) => {
  const [, data] = CALLABLE_MATRIX[name];
  return typeof data === 'function' ? data(actor, server) : data;
};
