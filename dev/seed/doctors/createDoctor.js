import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { buildDoctor } from '@kushal/domain/doctors/buildDoctor.js';

import { commitWithRetry } from '../../../functions/src/common/commitWithRetry.js';
import { getDocument } from '../../../functions/src/common/documents.js';
import { publishDoctor } from '../../../functions/src/doctors/publishDoctor.js';
import { writeDocuments } from '../writeDocuments.js';

/**
 * Makes the existing user `id` a doctor, with an application. A verified doctor also gets the
 * role, the slots of `template` and an index entry. Other fields go into the `doctors` document,
 * which is returned.
 */
export const createDoctor = async (
  {
    id,
    name = 'Ananya Sen',
    specialization = 'cardiologist',
    qualifications = 'MBBS, MD',
    regNumber = id.slice(-30).toUpperCase(),
    clinicPinCode = '700019',
    verification = 'verified',
    template = [],
    certificateFileIds = [],
    reason = null,
    ...fields
  },
  services
) => {
  const { firestore, clock } = services;
  const now = clock.now();
  const credentials = { name, specialization, qualifications, council: 'WBMC', regNumber };
  const { lat, lng, locality } = findPinCodeArea(clinicPinCode);
  const clinic = {
    clinicAddress: 'Shanti Sample Clinic, 12 Station Road',
    clinicLocality: locality,
    clinicPinCode,
    clinicPhone: '+913300000000',
    feePaise: 70000,
    lat,
    lng,
  };
  const isVerified = verification === 'verified';
  await writeDocuments(firestore, {
    [`doctors/${id}`]: {
      ...buildDoctor({ userId: id, credentials, clinic, now }),
      ...fields,
      verification: isVerified ? 'pending' : verification,
    },
    [`slotTemplates/${id}`]: { userId: id, template, exceptions: [] },
    [`doctorApplications/${id}`]: {
      userId: id,
      credentials,
      certificateFileIds,
      status: verification,
      reason,
      submittedAt: now,
      decidedAt: verification === 'pending' ? null : now,
    },
  });

  const reference = firestore.doc(`doctors/${id}`);
  if (isVerified) {
    await commitWithRetry(firestore, async batch =>
      publishDoctor(batch, await reference.get(), {}, services)
    );
  }
  return getDocument(reference);
};
