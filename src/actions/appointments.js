import { appointmentsApi } from '../database/appointments/appointmentsApi.js';
import { bookingStarted, bookingSucceeded } from '../reducers/appointments.js';
import { selectPendingBooking } from '../selectors/appointments.js';
import { waitForOutbox } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';

const sendBooking =
  booking =>
  async (dispatch, getState, { flushStorage }) => {
    const { idempotencyKey } = selectPendingBooking(getState());
    await Promise.all([flushStorage(), dispatch(waitForOutbox())]);
    const { appointmentId } = await dispatch(
      appointmentsApi.endpoints.bookAppointment.initiate({ ...booking, idempotencyKey })
    ).unwrap();
    dispatch(bookingSucceeded());
    return appointmentId;
  };

/**
 * Books `{ doctorId, start, mode, profileId, reason }` and resolves to the appointment's id. The
 * idempotency key is stored first, so that a retry after a lost response books nothing twice.
 */
export const bookAppointment = booking => async (dispatch, getState) => {
  const bookingKey = [booking.doctorId, booking.start, booking.profileId].join('/');
  if (selectPendingBooking(getState())?.bookingKey === bookingKey) {
    try {
      return await dispatch(sendBooking(booking));
    } catch (error) {
      // The stored key belongs to an appointment that has since been cancelled or moved.
      if (error.reason !== 'appointment_changed') throw error;
    }
  }
  dispatch(bookingStarted({ bookingKey, idempotencyKey: createId() }));
  return dispatch(sendBooking(booking));
};
