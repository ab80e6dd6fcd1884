import { isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { declineLabRequestSchema } from '@kushal/domain/diagnostics/schemas.js';

import { notifyPatient } from './notifyPatient.js';
import { updateAsOperator } from './updateAsOperator.js';

/** Cancels an open request as an operator, with a reason that the patient sees. */
export const declineLabRequest = {
  access: 'operator',
  schema: declineLabRequestSchema,
  handle: async ({ caller, data: { requestId, reason } }, services) => {
    const request = await updateAsOperator(
      {
        caller,
        action: 'decline_lab_request',
        requestId,
        isAllowed: isOpenRequest,
        changes: {
          status: 'cancelled',
          cancelledAt: services.clock.now(),
          cancellationReason: reason,
        },
      },
      services
    );
    await notifyPatient(request, 'labCancelled', services);
    return { requestId };
  },
};
