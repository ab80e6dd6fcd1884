import { DomainError } from '@kushal/domain/common/DomainError.js';
import { PAEDIATRICIAN } from '@kushal/domain/doctors/specializations.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import { updateDoctor } from './updateDoctor.js';

/** Sets the caller's `autoConfirm`, or `pediatricEmergency`, which is the "On call" switch. */
export const updateDoctorSettings = ({ caller, data }, services) =>
  commitWithRetry(services.firestore, async batch => {
    const doctorSnapshot = await services.firestore.doc(`doctors/${caller.id}`).get();
    if (data.pediatricEmergency && doctorSnapshot.get('specialization') !== PAEDIATRICIAN) {
      throw new DomainError('paediatricians_only');
    }
    updateDoctor(batch, doctorSnapshot, data, services);
    return {};
  });
