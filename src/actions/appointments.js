import { appointmentsApi } from '../database/appointments/appointmentsApi.js';
import { bookingStarted, bookingSucceeded } from '../reducers/appointments.js';
import { selectPendingBooking } from '../selectors/appointments.js';
import { waitForOutbox } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';

/**
 * Books `{ doctorId, start, mode, profileId, reason }` and resolves to the appointment's id. The
 * idempotency key is stored first, so that a retry after a lost response books nothing twice.
 */
export const bookAppointment =
  booking =>
  async (dispatch, getState, { flushStorage }) => {
    const bookingKey = [booking.doctorId, booking.start, booking.profileId].join('/');
    if (selectPendingBooking(getState())?.bookingKey !== bookingKey) {
      dispatch(bookingStarted({ bookingKey, idempotencyKey: createId() }));
    }
    const { idempotencyKey } = selectPendingBooking(getState());
    await Promise.all([flushStorage(), dispatch(waitForOutbox())]);

    const { appointmentId } = await dispatch(
      appointmentsApi.endpoints.bookAppointment.initiate({ ...booking, idempotencyKey })
    ).unwrap();
    dispatch(bookingSucceeded());
    return appointmentId;
  };
