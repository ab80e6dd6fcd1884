import { calculateAge, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { doIntervalsOverlap, getSlotInterval } from '../doctors/generateSlots.js';

/** An appointment in one of these states holds its slot and can still change. */
export const ACTIVE_STATUSES = ['requested', 'confirmed'];

export const CANCELLATION_CUTOFF_MS = 2 * HOUR_MS;
export const AUTO_DECLINE_OFFSET_MS = 30 * MINUTE_MS;
const MAX_UNANSWERED_REQUESTS = 5;
export const MAX_UPCOMING_APPOINTMENTS = 20;

/** Clinics run late, so an active appointment stays upcoming for this long after its start. */
export const UPCOMING_GRACE_MS = 3 * HOUR_MS;

const ADULT_AGE = 18;

export const isActiveAppointment = ({ status }) => ACTIVE_STATUSES.includes(status);

export const isUpcomingAppointment = (appointment, now) =>
  isActiveAppointment(appointment) && appointment.start >= now - UPCOMING_GRACE_MS;

/** The patient's limit, for rescheduling too. */
export const canCancelAppointment = (appointment, now) =>
  isActiveAppointment(appointment) && now <= appointment.start - CANCELLATION_CUTOFF_MS;

export const isRequestExpired = ({ status, start }, now) =>
  status === 'requested' && now >= start - AUTO_DECLINE_OFFSET_MS;

export const canReviewAppointment = ({ status, reviewId, doctorId }) =>
  status === 'completed' && reviewId === null && doctorId !== null;

/** Returns the statuses to which the doctor can move `appointment` at `now`. */
export const listDoctorTransitions = (appointment, now) => {
  if (appointment.status === 'requested') {
    return isRequestExpired(appointment, now) ? ['declined'] : ['confirmed', 'declined'];
  }
  if (appointment.status !== 'confirmed') return [];
  return now >= appointment.start ? ['completed', 'no_show', 'cancelled'] : ['cancelled'];
};

/** Goes by age when the date of birth is known, because an adult can be someone's child. */
export const isChildProfile = ({ dob, relation }, now) =>
  dob ? calculateAge(dob, now) < ADULT_AGE : relation === 'child';

export const getInitialStatus = (doctor, slot) =>
  slot.emergency || doctor.autoConfirm ? 'confirmed' : 'requested';

/** Returns the reason for which an account with `upcomingAppointments` cannot add `booking`. */
export const findBookingConflict = (booking, upcomingAppointments) => {
  const profileAppointments = upcomingAppointments.filter(
    ({ profileId }) => profileId === booking.profileId
  );
  // No other limit may stand between a child and an emergency slot.
  if (booking.emergency) {
    return profileAppointments.some(({ emergency }) => emergency) ? 'emergency_booked' : null;
  }
  const interval = getSlotInterval(booking);
  if (profileAppointments.some(other => doIntervalsOverlap(interval, getSlotInterval(other)))) {
    return 'appointment_overlaps';
  }
  const requestCount = upcomingAppointments.filter(({ status }) => status === 'requested').length;
  if (booking.status === 'requested' && requestCount >= MAX_UNANSWERED_REQUESTS) {
    return 'too_many_requests';
  }
  return upcomingAppointments.length >= MAX_UPCOMING_APPOINTMENTS ? 'too_many_appointments' : null;
};
