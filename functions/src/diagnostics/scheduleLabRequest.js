import { DomainError } from '@kushal/domain/common/DomainError.js';
import { findDateError } from '@kushal/domain/diagnostics/labRequestRules.js';
import { scheduleLabRequestSchema } from '@kushal/domain/diagnostics/schemas.js';

import { notifyPatient } from './notifyPatient.js';
import { updateAsOperator } from './updateAsOperator.js';

/** Sets or moves a visit's date and time. `expectedStatus` is the status that the operator saw. */
export const scheduleLabRequest = {
  access: 'operator',
  schema: scheduleLabRequestSchema,
  handle: async ({ caller, data: { requestId, expectedStatus, date, time } }, services) => {
    const now = services.clock.now();
    const dateError = findDateError(date, now);
    if (dateError) throw new DomainError(dateError);

    const request = await updateAsOperator(
      {
        caller,
        action: 'schedule_lab_request',
        requestId,
        isAllowed: ({ status }) => status === expectedStatus,
        changes: { status: 'scheduled', date, time, scheduledAt: now },
      },
      services
    );
    await notifyPatient(request, 'labScheduled', services);
    return { requestId };
  },
};
