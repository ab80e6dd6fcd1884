import { DomainError } from '@kushal/domain/common/DomainError.js';
import { isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { labRequestIdSchema } from '@kushal/domain/diagnostics/schemas.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';

/** Cancels the caller's own open request. Cancelling twice succeeds. */
export const cancelLabRequest = {
  access: 'account',
  schema: labRequestIdSchema,
  handle: ({ caller, data: { requestId } }, { firestore, clock }) =>
    commitWithRetry(firestore, async batch => {
      const snapshot = await firestore.doc(`labRequests/${requestId}`).get();
      if (snapshot.get('userId') !== caller.id) throw new DomainError('not_found');
      if (snapshot.get('status') === 'done') throw new DomainError('lab_request_changed');
      if (isOpenRequest(snapshot.data())) {
        updateIfUnchanged(batch, snapshot, { status: 'cancelled', cancelledAt: clock.now() });
      }
      return { requestId };
    }),
};
