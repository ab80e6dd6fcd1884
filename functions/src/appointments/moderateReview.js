import { removeRating } from '@kushal/domain/doctors/rating.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { requireDocument, requireSnapshot } from '../common/documents.js';
import { updateDoctor } from '../doctors/updateDoctor.js';

/** Returns null when the author has deleted their account. */
const getAuthorId = async (reviewId, { firestore }) => {
  const { docs } = await firestore
    .collection('appointments')
    .where('reviewId', '==', reviewId)
    .limit(1)
    .get();
  return docs[0]?.get('userId') ?? null;
};

const queryOpenReports = (reviewId, { firestore }) =>
  firestore
    .collection('abuseReports')
    .where('targetId', '==', reviewId)
    .where('status', '==', 'open');

/** Sends a review to the operators' queue. A caller's repeated report adds nothing. */
export const reportReview = async ({ caller, data: { reviewId, reason } }, services) => {
  const { firestore, clock } = services;
  const [review, reportedUserId, openReports] = await Promise.all([
    requireDocument(firestore.doc(`reviews/${reviewId}`)),
    getAuthorId(reviewId, services),
    queryOpenReports(reviewId, services).where('reporterId', '==', caller.id).limit(1).get(),
  ]);
  if (openReports.empty) {
    await firestore.collection('abuseReports').add({
      kind: 'review',
      reporterId: caller.id,
      reportedUserId,
      targetId: reviewId,
      excerpt: review.text,
      reason,
      status: 'open',
      createdAt: clock.now(),
    });
  }
  return {};
};

/** Deletes a review, recomputes the doctor's rating and resolves the review's open reports. */
export const removeReview = ({ caller, data: { reviewId } }, services) => {
  const { firestore } = services;
  return commitWithRetry(firestore, async batch => {
    const snapshot = await requireSnapshot(firestore.doc(`reviews/${reviewId}`));
    const { doctorId, stars, text } = snapshot.data();
    const [doctorSnapshot, subjectUserId, openReports] = await Promise.all([
      firestore.doc(`doctors/${doctorId}`).get(),
      getAuthorId(reviewId, services),
      queryOpenReports(reviewId, services).get(),
    ]);

    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    updateDoctor(batch, doctorSnapshot, removeRating(doctorSnapshot.data(), stars), services);
    openReports.forEach(({ ref }) => batch.update(ref, { status: 'resolved' }));
    const event = { action: 'remove_review', targetPath: snapshot.ref.path, subjectUserId };
    addAuditEvent(batch, { ...event, caller, before: { stars, text } }, services);
    return {};
  });
};
