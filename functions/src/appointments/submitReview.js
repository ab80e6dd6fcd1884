import { canReviewAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { addRating } from '@kushal/domain/doctors/rating.js';

import { commitWithRetry, updateIfUnchanged } from '../common/commitWithRetry.js';
import { updateDoctor } from '../doctors/updateDoctor.js';

/** Stores an appointment's one review. It is public, so it names no patient or appointment. */
export const submitReview = ({ caller, data: { appointmentId, stars, text } }, services) => {
  const { firestore, clock } = services;
  return commitWithRetry(firestore, async batch => {
    const snapshot = await firestore.doc(`appointments/${appointmentId}`).get();
    const appointment = snapshot.data();
    if (appointment?.userId !== caller.id) throw new DomainError('not_found');
    if (appointment.reviewId) throw new DomainError('already_reviewed');
    if (!canReviewAppointment(appointment)) throw new DomainError('review_not_allowed');

    const { doctorId } = appointment;
    const doctorSnapshot = await firestore.doc(`doctors/${doctorId}`).get();
    if (!doctorSnapshot.exists) throw new DomainError('doctor_unavailable');
    const reference = firestore.collection('reviews').doc();
    batch.create(reference, { doctorId, stars, text: text.trim(), createdAt: clock.now() });
    updateIfUnchanged(batch, snapshot, { reviewId: reference.id, reviewStars: stars });
    updateDoctor(batch, doctorSnapshot, addRating(doctorSnapshot.data(), stars), services);
    return { reviewId: reference.id };
  });
};
