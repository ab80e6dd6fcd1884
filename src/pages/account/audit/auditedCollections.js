import { DIAGNOSTIC_ROUTES } from '../../../routes/diagnostics.js';
import { DOCTOR_ROUTES } from '../../../routes/doctors.js';
import { FACILITY_ROUTES } from '../../../routes/facilities.js';
import { INVENTORY_ROUTES } from '../../../routes/inventory.js';
import { ORDER_ROUTES } from '../../../routes/orders.js';

const DOCTOR = {
  routeName: DOCTOR_ROUTES.DOCTOR_VERIFICATION,
  idParam: 'doctorId',
  valuePrefixes: {
    status: 'doctors:verification.statuses',
    verification: 'doctors:verification.statuses',
  },
};

/**
 * How the activity log shows the events of each collection, with the strings of that area's pages.
 *
 * - A field's label is `labelKeys[field]`, `<labelPrefix>.<field>` or `auditLog.fields.<field>`.
 * - The value of an enum field is `<valuePrefixes[field]>.<value>`.
 * - `routeName` opens the document, with its id in the param `idParam`.
 */
export const AUDITED_COLLECTIONS = {
  abuseReports: {
    valuePrefixes: {
      status: 'account:auditLog.reportStatuses',
      resolution: 'account:auditLog.resolutions',
    },
  },
  doctorApplications: DOCTOR,
  doctors: DOCTOR,
  facilities: {
    routeName: FACILITY_ROUTES.FACILITY_REVIEW,
    idParam: 'facilityId',
    labelPrefix: 'facilities:fields',
    valuePrefixes: {
      type: 'facilities:types',
      priceBand: 'facilities:priceBands',
      services: 'facilities:tags',
      specializations: 'facilities:tags',
      verification: 'facilities:verification',
    },
  },
  labRequests: {
    routeName: DIAGNOSTIC_ROUTES.OPERATOR_LAB_REQUEST,
    idParam: 'requestId',
    labelKeys: { cancellationReason: 'account:auditLog.fields.reason' },
    valuePrefixes: { status: 'diagnostics:queue.statuses' },
  },
  labTests: {
    labelPrefix: 'diagnostics:admin',
    labelKeys: {
      pricePaise: 'account:auditLog.fields.price',
      preparation: 'diagnostics:preparation',
      homeCollection: 'diagnostics:homeCollection',
    },
  },
  orders: {
    routeName: ORDER_ROUTES.DISPATCH_ORDER,
    idParam: 'orderId',
    labelKeys: {
      batchNumbers: 'orders:packing.batchNumber',
      paymentStatus: 'orders:payment.title',
      prescriptionStatus: 'orders:prescription.title',
    },
    valuePrefixes: {
      status: 'orders:statuses',
      payMethod: 'orders:payment.methods',
      paymentStatus: 'orders:payment.statuses',
      prescriptionStatus: 'orders:prescription.statuses',
    },
  },
  products: {
    routeName: INVENTORY_ROUTES.PRODUCT_EDITOR,
    idParam: 'productId',
    labelPrefix: 'inventory:fields',
    valuePrefixes: {
      category: 'catalogue:categories',
      drugSchedule: 'inventory:schedules',
      reason: 'inventory:stock.reasons',
    },
  },
  suppliers: {
    labelPrefix: 'inventory:suppliers',
    valuePrefixes: { kind: 'inventory:suppliers.kinds' },
  },
  tips: { valuePrefixes: { topic: 'tips:topics' } },
  users: { valuePrefixes: { role: 'account:auditLog.roles' } },
};
