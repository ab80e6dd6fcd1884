import { canCompleteRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { labRequestIdSchema } from '@kushal/domain/diagnostics/schemas.js';

import { updateAsOperator } from './updateAsOperator.js';

/** Records that the test was taken, on or after its scheduled date. */
export const completeLabRequest = {
  access: 'operator',
  schema: labRequestIdSchema,
  handle: async ({ caller, data: { requestId } }, services) => {
    const now = services.clock.now();
    await updateAsOperator(
      {
        caller,
        action: 'complete_lab_request',
        requestId,
        isAllowed: request => canCompleteRequest(request, now),
        changes: { status: 'done', doneAt: now },
      },
      services
    );
    return { requestId };
  },
};
