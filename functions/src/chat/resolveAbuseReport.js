import { getOtherSide } from '@kushal/domain/chat/threads.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { requireSnapshot } from '../common/documents.js';

/** Closes a report. 'blocked' also sets the reporter's block on the chat, which they can lift. */
export const resolveAbuseReport = ({ caller, data: { reportId, resolution } }, services) => {
  const { firestore } = services;
  return commitWithRetry(firestore, async batch => {
    const snapshot = await requireSnapshot(firestore.doc(`abuseReports/${reportId}`));
    const { kind, status, targetId, reportedSide, reportedUserId } = snapshot.data();
    if (status !== 'open') throw new DomainError('report_resolved');

    if (resolution === 'blocked') {
      if (kind !== 'chat') throw new DomainError('invalid_argument', { field: '/resolution' });
      batch.update(firestore.doc(`chatThreads/${targetId}`), {
        [`blockedBy.${getOtherSide(reportedSide)}`]: true,
      });
    }
    const after = { status: 'resolved', resolution };
    updateIfUnchanged(batch, snapshot, after);
    const event = { action: 'resolve_abuse_report', targetPath: snapshot.ref.path, after };
    addAuditEvent(
      batch,
      { ...event, caller, before: { status }, subjectUserId: reportedUserId },
      services
    );
    return {};
  });
};
