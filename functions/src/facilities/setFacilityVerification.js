import { setFacilityVerificationSchema } from '@kushal/domain/facilities/schemas.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { requireSnapshot } from '../common/documents.js';
import { addFacilityWrites } from './addFacilityWrites.js';

/** Lists a facility publicly, or rejects or withdraws it. Repeating a decision changes nothing. */
export const setFacilityVerification = {
  access: 'operator',
  schema: setFacilityVerificationSchema,
  handle: ({ caller, data: { facilityId, verification } }, services) =>
    commitWithRetry(services.firestore, async batch => {
      const snapshot = await requireSnapshot(services.firestore.doc(`facilities/${facilityId}`));
      if (snapshot.get('verification') === verification) return { verification };

      const facility = { ...snapshot.data(), verification, verified: verification === 'verified' };
      await addFacilityWrites(batch, { snapshot, facility }, services);
      addAuditEvent(
        batch,
        {
          caller,
          action: 'set_facility_verification',
          targetPath: snapshot.ref.path,
          before: { verification: snapshot.get('verification') },
          after: { verification },
        },
        services
      );
      return { verification };
    }),
};
