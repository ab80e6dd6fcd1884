/**
 * Adds an operator's action to `batch` (or a transaction), so that it commits with the change.
 * `before` and `after` hold the changed fields. `subjectUserId` is the user whom the change
 * concerns; account deletion anonymises events by it.
 */
export const addAuditEvent = (
  batch,
  { caller, action, targetPath, before = null, after = null, subjectUserId = null },
  { firestore, clock }
) =>
  batch.create(firestore.collection('auditEvents').doc(), {
    actorId: caller.id,
    actorContact: caller.email ?? caller.phone,
    action,
    targetPath,
    before,
    after,
    subjectUserId,
    createdAt: clock.now(),
  });
