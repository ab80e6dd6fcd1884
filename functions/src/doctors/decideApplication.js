import { DomainError } from '@kushal/domain/common/DomainError.js';
import { PAEDIATRICIAN } from '@kushal/domain/doctors/specializations.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { publishDoctor } from './publishDoctor.js';
import { notifyApplicant } from './notifyApplicant.js';
import { updateDoctor } from './updateDoctor.js';

/**
 * Adds the decision on the application that the operator read, which `submittedAt` identifies.
 * Returns the application and the doctor's snapshot.
 */
const addDecision = async (batch, { caller, data, status, action }, services) => {
  const { firestore, clock } = services;
  const { doctorId, submittedAt, reason = null } = data;
  const [applicationSnapshot, doctorSnapshot] = await firestore.getAll(
    firestore.doc(`doctorApplications/${doctorId}`),
    firestore.doc(`doctors/${doctorId}`)
  );
  if (!applicationSnapshot.exists) throw new DomainError('not_found');
  const application = applicationSnapshot.data();
  if (application.status !== 'pending' || application.submittedAt !== submittedAt) {
    throw new DomainError('application_changed');
  }

  updateIfUnchanged(batch, applicationSnapshot, { status, reason, decidedAt: clock.now() });
  addAuditEvent(
    batch,
    {
      caller,
      action,
      targetPath: applicationSnapshot.ref.path,
      before: { status: application.status },
      after: { status, reason },
      subjectUserId: doctorId,
    },
    services
  );
  return { application, doctorSnapshot };
};

/** Publishes the application's credentials, and gives the applicant the doctor role. */
export const approveDoctor = async ({ caller, data }, services) => {
  await commitWithRetry(services.firestore, async batch => {
    const decision = { caller, data, status: 'verified', action: 'approve_doctor' };
    const { application, doctorSnapshot } = await addDecision(batch, decision, services);
    const { credentials } = application;
    const pediatricEmergency =
      doctorSnapshot.get('pediatricEmergency') && credentials.specialization === PAEDIATRICIAN;
    await publishDoctor(batch, doctorSnapshot, { ...credentials, pediatricEmergency }, services);
  });
  await notifyApplicant(data.doctorId, 'doctor_approved', services);
  return {};
};

/** A verified doctor whose change of credentials is rejected keeps the verified ones. */
export const rejectDoctor = async ({ caller, data }, services) => {
  await commitWithRetry(services.firestore, async batch => {
    const decision = { caller, data, status: 'rejected', action: 'reject_doctor' };
    const { doctorSnapshot } = await addDecision(batch, decision, services);
    if (doctorSnapshot.get('verification') === 'pending') {
      updateDoctor(batch, doctorSnapshot, { verification: 'rejected' }, services);
    }
  });
  await notifyApplicant(data.doctorId, 'doctor_rejected', services);
  return {};
};
