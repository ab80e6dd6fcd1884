import { buildShare } from '@kushal/domain/records/shares.js';

import { createTestVisit } from './createTestVisit.js';

/** Like `createTestVisit`, with the record shared with the doctor. */
export const createTestShare = async server => {
  const visit = await createTestVisit(server);
  const { record, doctor, appointment, sharePath } = visit;
  await server.writeDocuments({
    [sharePath]: buildShare({ record, doctor, patient: appointment.patient, grantedAt: 1 }),
  });
  return visit;
};
