import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';

import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { createAccount } from './createAccount.js';
import { writeDocuments } from './writeDocuments.js';

/** Kolkata's pin codes 700001 to 700160. */
const SERVED_PIN_CODES = Array.from({ length: 160 }, (_, index) => String(700001 + index));

export const seedAccount = async services => {
  await Promise.all(Object.values(LOGINS).map(login => createAccount(login, services)));

  const now = services.clock.now();
  const userId = LOGINS.patient.id;
  await writeDocuments(services.firestore, {
    ...Object.fromEntries(
      SERVED_PIN_CODES.map(pinCode => [`serviceAreas/${pinCode}`, { pinCode, active: true }])
    ),
    [`profiles/${SAMPLE_IDS.parentProfile}`]: {
      userId,
      name: 'Baba',
      dob: '1938-03-15',
      relation: 'parent',
      sex: 'male',
      guardianConsentAt: null,
    },
    [`profiles/${SAMPLE_IDS.childProfile}`]: {
      userId,
      name: 'Mishti',
      dob: '2021-06-02',
      relation: 'child',
      sex: 'female',
      guardianConsentAt: now,
    },
    'notifications/sample-notification-order': {
      userId,
      area: 'orders',
      type: 'order_out_for_delivery',
      params: { number: 'K-2041835' },
      route: { name: 'Order', params: { orderId: 'sample-order-dispatched' } },
      createdAt: now - HOUR_MS,
      readAt: null,
    },
    'notifications/sample-notification-visit': {
      userId,
      area: 'appointments',
      type: 'completed',
      params: {},
      route: { name: 'Appointment', params: { appointmentId: 'sample-appointment-completed' } },
      createdAt: now - DAY_MS,
      readAt: now,
    },
    'auditEvents/sample-audit-event': {
      actorId: LOGINS.operator.id,
      actorContact: LOGINS.operator.email,
      action: 'save_service_areas',
      targetPath: 'serviceAreas',
      before: { active: false },
      after: { active: true, pinCodes: ['700019', '700029'] },
      subjectUserId: null,
      createdAt: now - DAY_MS,
    },
    'auditEvents/sample-audit-event-order': {
      actorId: LOGINS.operator.id,
      actorContact: LOGINS.operator.email,
      action: 'advance_order',
      targetPath: 'orders/sample-order-dispatched',
      before: { status: 'packed' },
      after: { status: 'out_for_delivery' },
      subjectUserId: userId,
      createdAt: now - HOUR_MS,
    },
    [`addresses/${SAMPLE_IDS.address}`]: {
      userId,
      label: 'Home',
      line: '14 Dover Lane, Kolkata',
      pinCode: '700019',
      phone: LOGINS.patient.phone,
      lat: 22.528,
      lng: 88.365,
    },
  });
};
