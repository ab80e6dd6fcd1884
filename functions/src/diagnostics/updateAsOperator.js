import { DomainError } from '@kushal/domain/common/DomainError.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { readSnapshot } from '../common/documents.js';
import { diffFields } from '../common/diffFields.js';

/**
 * Applies `changes` to a lab request for which `isAllowed(request)` holds, with an audit event and
 * the writes of `addWrites(batch)`. Of two concurrent operators, the second gets
 * `lab_request_changed`. Returns the updated request.
 */
export const updateAsOperator = (
  { caller, action, requestId, isAllowed, changes, addWrites },
  services
) =>
  commitWithRetry(services.firestore, async batch => {
    const snapshot = await services.firestore.doc(`labRequests/${requestId}`).get();
    const request = readSnapshot(snapshot);
    if (!request) throw new DomainError('not_found');
    if (!isAllowed(request)) throw new DomainError('lab_request_changed');

    updateIfUnchanged(batch, snapshot, changes);
    addWrites?.(batch);
    addAuditEvent(
      batch,
      {
        caller,
        action,
        targetPath: snapshot.ref.path,
        subjectUserId: request.userId,
        ...diffFields(request, changes),
      },
      services
    );
    return { ...request, ...changes };
  });
