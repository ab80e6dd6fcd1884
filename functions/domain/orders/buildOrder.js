import { PAYMENT_TIMEOUT_MS } from './limits.js';
import { calculateBill } from './pricing.js';

/** An order outlives the accounts of the patient and the doctor, so it keeps no link to them. */
const omitAccountIds = ({ appointmentId, doctor: { id, ...doctor }, ...content }) => ({
  ...content,
  doctor,
});

/**
 * Returns an order's copy of a prescription `record`, whose pages are copied to `fileIds`.
 * `content` is set for a prescription that a doctor wrote in the app.
 */
export const buildPrescriptionCopy = (record, fileIds) => ({
  recordId: record.id,
  title: record.title,
  date: record.date,
  fileIds,
  content: record.prescription ? omitAccountIds(record.prescription) : null,
  status: 'pending',
  rejectionNote: null,
});

/** Returns the document of a new order. `prescription` is null when no item needs one. */
export const buildOrder = ({
  userId,
  idempotencyKey,
  number,
  customerName,
  address: { id: addressId, label, line, pinCode, phone, lat, lng },
  items,
  prescription,
  payMethod,
  payee,
  now,
}) => ({
  userId,
  idempotencyKey,
  number,
  customerName,
  addressId,
  address: { label, line, pinCode, phone, lat, lng },
  items,
  ...calculateBill(items),
  prescription,
  payMethod,
  payee: payMethod === 'online' ? payee : null,
  paymentStatus: 'pending',
  paymentRef: null,
  rejectedPaymentRef: null,
  refundRef: null,
  paymentDueAt: payMethod === 'online' ? now + PAYMENT_TIMEOUT_MS : null,
  hasPaymentTask: false,
  status: 'placed',
  statusTimes: { placed: now },
  cancellation: null,
  placedAt: now,
  updatedAt: now,
  revision: 0,
});
