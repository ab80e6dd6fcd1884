import { DomainError } from '@kushal/domain/common/DomainError.js';

import { cancelFutureAppointments } from '../appointments/cancelFutureAppointments.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { deleteDocuments } from '../common/documents.js';
import { notifyApplicant } from './notifyApplicant.js';
import { publishDoctor } from './publishDoctor.js';
import { updateDoctor } from './updateDoctor.js';

export const UNLISTED_FIELDS = {
  verification: 'suspended',
  pediatricEmergency: false,
  freeSlots: [],
};

/** Cancels the future appointments of a doctor who is no longer verified, and deletes the slots. */
export const clearCalendar = async (doctorId, services) => {
  await cancelFutureAppointments({ doctorId }, 'system', services);
  await deleteDocuments(services.firestore.collection('slots').where('doctorId', '==', doctorId));
};

/** Adds the new status to the application, where the doctor reads the reason, and to the audit. */
const addVerificationChange = (batch, { caller, action, doctorSnapshot, after }, services) => {
  batch.update(services.firestore.doc(`doctorApplications/${doctorSnapshot.id}`), {
    status: after.verification,
    reason: after.reason,
    decidedAt: services.clock.now(),
  });
  const before = { verification: doctorSnapshot.get('verification') };
  const { path: targetPath, id: subjectUserId } = doctorSnapshot.ref;
  addAuditEvent(batch, { caller, action, targetPath, before, after, subjectUserId }, services);
};

/** Hides a doctor, ends the role and cancels bookings. A repeat finishes an interrupted call. */
export const suspendDoctor = async ({ caller, data: { doctorId, reason } }, services) => {
  const { firestore } = services;
  const isChanged = await commitWithRetry(firestore, async batch => {
    const [doctorSnapshot, userSnapshot] = await firestore.getAll(
      firestore.doc(`doctors/${doctorId}`),
      firestore.doc(`users/${doctorId}`)
    );
    if (doctorSnapshot.get('verification') === 'suspended') return false;
    if (doctorSnapshot.get('verification') !== 'verified') {
      throw new DomainError('application_changed');
    }
    updateDoctor(batch, doctorSnapshot, UNLISTED_FIELDS, services);
    if (userSnapshot.get('role') === 'doctor') {
      updateIfUnchanged(batch, userSnapshot, { role: 'patient' });
    }
    const after = { verification: 'suspended', reason };
    const change = { caller, action: 'suspend_doctor', doctorSnapshot, after };
    addVerificationChange(batch, change, services);
    return true;
  });

  if (isChanged) await notifyApplicant(doctorId, 'doctor_suspended', services);
  await clearCalendar(doctorId, services);
  return {};
};

/** Lists a suspended doctor again, with the credentials that were last verified. */
export const reinstateDoctor = async ({ caller, data: { doctorId } }, services) => {
  await commitWithRetry(services.firestore, async batch => {
    const doctorSnapshot = await services.firestore.doc(`doctors/${doctorId}`).get();
    if (doctorSnapshot.get('verification') !== 'suspended') {
      throw new DomainError('application_changed');
    }
    await publishDoctor(batch, doctorSnapshot, {}, services);
    const after = { verification: 'verified', reason: null };
    const change = { caller, action: 'reinstate_doctor', doctorSnapshot, after };
    addVerificationChange(batch, change, services);
  });
  await notifyApplicant(doctorId, 'doctor_approved', services);
  return {};
};
