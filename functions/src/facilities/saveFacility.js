import { DomainError } from '@kushal/domain/common/DomainError.js';
import { isWithinRegion } from '@kushal/domain/common/region.js';
import { buildFacility } from '@kushal/domain/facilities/buildFacility.js';
import { saveFacilitySchema } from '@kushal/domain/facilities/schemas.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { diffFields } from '../common/diffFields.js';
import { addFacilityWrites } from './addFacilityWrites.js';

/** Creates a facility that awaits verification, or edits one and keeps its verification. */
export const saveFacility = {
  access: 'operator',
  schema: saveFacilitySchema,
  handle: ({ caller, data: { facilityId, fields } }, services) => {
    if (!isWithinRegion(fields)) throw new DomainError('outside_region');

    return commitWithRetry(services.firestore, async batch => {
      const snapshot = await services.firestore.doc(`facilities/${facilityId}`).get();
      const facility = buildFacility(fields, snapshot.get('verification'));
      await addFacilityWrites(batch, { snapshot, facility }, services);
      addAuditEvent(
        batch,
        {
          caller,
          action: 'save_facility',
          targetPath: snapshot.ref.path,
          ...diffFields(snapshot.data(), fields),
        },
        services
      );
      return { facilityId };
    });
  },
};
