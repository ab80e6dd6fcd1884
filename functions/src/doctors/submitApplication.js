import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildDoctor, removeDoctorTitle } from '@kushal/domain/doctors/buildDoctor.js';

import { commitWithRetry, upsertIfUnchanged } from '../common/commitWithRetry.js';
import { copyFiles } from '../records/copyFiles.js';
import { deleteFiles } from '../records/deleteFiles.js';
import { assertClinicInRegion } from './assertClinicInRegion.js';
import { updateDoctor } from './updateDoctor.js';

const normalizeCredentials = credentials => ({
  ...credentials,
  name: removeDoctorTitle(credentials.name),
  regNumber: credentials.regNumber.toUpperCase(),
});

/** A verified doctor stays listed, with the verified credentials, while a change is pending. */
const addDoctorWrite = (batch, doctorSnapshot, { credentials, clinic }, services) => {
  const verification = doctorSnapshot.get('verification');
  if (verification === 'suspended') throw new DomainError('doctor_suspended');
  if (doctorSnapshot.exists) {
    const pendingFields = { ...credentials, ...clinic, verification: 'pending' };
    updateDoctor(batch, doctorSnapshot, verification === 'verified' ? {} : pendingFields, services);
  } else {
    const fields = { userId: doctorSnapshot.id, credentials, clinic, now: services.clock.now() };
    batch.create(doctorSnapshot.ref, buildDoctor(fields));
  }
};

/** Returns the ids of the certificate files that `newFileIds` replace. */
const commitApplication = ({ userId, credentials, clinic, newFileIds }, services) => {
  const { firestore, clock } = services;
  return commitWithRetry(firestore, async batch => {
    const [applicationSnapshot, doctorSnapshot] = await firestore.getAll(
      firestore.doc(`doctorApplications/${userId}`),
      firestore.doc(`doctors/${userId}`)
    );
    const previousFileIds = applicationSnapshot.get('certificateFileIds') ?? [];
    const certificateFileIds = newFileIds.length > 0 ? newFileIds : previousFileIds;
    if (certificateFileIds.length === 0) throw new DomainError('certificate_required');

    addDoctorWrite(batch, doctorSnapshot, { credentials, clinic }, services);
    const application = {
      userId,
      credentials,
      certificateFileIds,
      status: 'pending',
      reason: null,
      submittedAt: clock.now(),
      decidedAt: null,
    };
    upsertIfUnchanged(batch, applicationSnapshot, application);
    return newFileIds.length > 0 ? previousFileIds : [];
  });
};

/** Submits a first application, a resubmission, or a verified doctor's change of credentials. */
export const submitApplication = async ({ caller, data }, services) => {
  if (caller.role === 'operator') throw new DomainError('operator_cannot_apply');
  assertClinicInRegion(data.clinic);
  const userId = caller.id;
  const newFileIds = await copyFiles(
    { fileIds: data.certificateFileIds, sourceUserId: userId, userId, kind: 'application' },
    services
  );

  const credentials = normalizeCredentials(data.credentials);
  const replacedFileIds = await commitApplication(
    { userId, credentials, clinic: data.clinic, newFileIds },
    services
  ).catch(async error => {
    await deleteFiles(newFileIds, services);
    throw error;
  });
  await deleteFiles(replacedFileIds, services);
  return {};
};
