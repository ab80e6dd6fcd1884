import { DomainError } from '@kushal/domain/common/DomainError.js';

import { notifyStatusChanges } from '../appointments/notifyParticipants.js';
import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { notifyApplicant } from './notifyApplicant.js';
import { publishDoctor } from './publishDoctor.js';
import { unpublishDoctor } from './unpublishDoctor.js';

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

/** Hides a doctor, ends the role and cancels future appointments, in one commit. */
export const suspendDoctor = async ({ caller, data: { doctorId, reason } }, services) => {
  const { firestore } = services;
  const cancelledAppointments = await commitWithRetry(firestore, async batch => {
    const [doctorSnapshot, userSnapshot] = await firestore.getAll(
      firestore.doc(`doctors/${doctorId}`),
      firestore.doc(`users/${doctorId}`)
    );
    if (doctorSnapshot.get('verification') !== 'verified') {
      throw new DomainError('application_changed');
    }
    if (userSnapshot.get('role') === 'doctor') {
      updateIfUnchanged(batch, userSnapshot, { role: 'patient' });
    }
    const after = { verification: 'suspended', reason };
    const change = { caller, action: 'suspend_doctor', doctorSnapshot, after };
    addVerificationChange(batch, change, services);
    return unpublishDoctor(batch, doctorSnapshot, services);
  });

  await notifyApplicant(doctorId, 'doctor_suspended', services);
  await notifyStatusChanges(cancelledAppointments, services);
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
