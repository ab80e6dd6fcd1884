import { MAX_PIN_CODES_PER_SAVE } from '@kushal/domain/account/constants.js';
import {
  BOOLEAN_SCHEMA,
  buildObjectSchema,
  PIN_CODE_SCHEMA,
} from '@kushal/domain/common/schemaTypes.js';

import { addAuditEvent } from '../common/addAuditEvent.js';

/** Starts or stops delivery to `pinCodes`. Returns how many of them changed. */
export const saveServiceAreas = {
  access: 'operator',
  schema: buildObjectSchema({
    pinCodes: {
      type: 'array',
      items: PIN_CODE_SCHEMA,
      minItems: 1,
      maxItems: MAX_PIN_CODES_PER_SAVE,
      uniqueItems: true,
    },
    active: BOOLEAN_SCHEMA,
  }),
  handle: async ({ caller, data: { pinCodes, active } }, services) => {
    const { firestore } = services;
    const snapshots = await firestore.getAll(
      ...pinCodes.map(pinCode => firestore.doc(`serviceAreas/${pinCode}`))
    );
    const changedSnapshots = snapshots.filter(
      snapshot => Boolean(snapshot.get('active')) !== active
    );
    if (changedSnapshots.length === 0) return { changedCount: 0 };

    const batch = firestore.batch();
    changedSnapshots.forEach(({ id, ref }) => batch.set(ref, { pinCode: id, active }));
    addAuditEvent(
      batch,
      {
        caller,
        action: 'save_service_areas',
        targetPath: 'serviceAreas',
        before: { active: !active },
        after: { active, pinCodes: changedSnapshots.map(({ id }) => id) },
      },
      services
    );
    await batch.commit();
    return { changedCount: changedSnapshots.length };
  },
};
