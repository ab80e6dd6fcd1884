import {
  ACTIVE_STATUSES,
  MAX_UPCOMING_APPOINTMENTS,
  UPCOMING_GRACE_MS,
} from '@kushal/domain/appointments/appointmentRules.js';
import { DAY_MS, getKolkataInstant } from '@kushal/domain/common/time.js';
import { MAX_SLOTS_PER_DAY } from '@kushal/domain/doctors/schedule.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { doctorsApi } from '../doctors/doctorsApi.js';
import { queryOwnDocuments } from '../documents.js';

/** Above the account's limit of upcoming appointments, which emergency bookings may exceed. */
const UPCOMING_LIMIT = 2 * MAX_UPCOMING_APPOINTMENTS;

/** A day's slots, and as many appointments that were declined or cancelled. */
const DAY_LIMIT = 2 * MAX_SLOTS_PER_DAY;

/** The earliest are listed first, so answering them brings up the rest. */
export const TASK_LIMIT = 20;

const queryDoctorAppointments = ({ firestore, userId }, ...constraints) =>
  query(collection(firestore, 'appointments'), where('doctorId', '==', userId), ...constraints);

export const appointmentsApi = doctorsApi.injectEndpoints({
  endpoints: builder => ({
    watchAppointment: defineLiveQuery(builder, (appointmentId, { firestore }) =>
      doc(firestore, 'appointments', appointmentId)
    ),
    watchUpcomingAppointments: defineLiveQuery(builder, (argument, context) =>
      queryOwnDocuments(
        context,
        'appointments',
        where('status', 'in', ACTIVE_STATUSES),
        where('start', '>=', Date.now() - UPCOMING_GRACE_MS),
        orderBy('start'),
        limit(UPCOMING_LIMIT)
      )
    ),
    watchAppointmentHistory: defineLiveQuery(builder, ({ itemLimit }, context) =>
      queryOwnDocuments(context, 'appointments', orderBy('start', 'desc'), limit(itemLimit))
    ),
    watchDoctorDay: defineLiveQuery(builder, (date, context) =>
      queryDoctorAppointments(
        context,
        where('start', '>=', getKolkataInstant(date)),
        where('start', '<', getKolkataInstant(date) + DAY_MS),
        orderBy('start'),
        limit(DAY_LIMIT)
      )
    ),
    watchDoctorRequests: defineLiveQuery(builder, (argument, context) =>
      queryDoctorAppointments(
        context,
        where('status', '==', 'requested'),
        orderBy('start'),
        limit(TASK_LIMIT)
      )
    ),
    watchUnclosedAppointments: defineLiveQuery(builder, (today, context) =>
      queryDoctorAppointments(
        context,
        where('status', '==', 'confirmed'),
        where('start', '<', getKolkataInstant(today)),
        orderBy('start'),
        limit(TASK_LIMIT)
      )
    ),
    bookAppointment: defineCallable(builder, 'bookAppointment', {
      invalidatesTags: (result, error, { doctorId }) => [{ type: 'Doctor', id: doctorId }],
    }),
    cancelAppointment: defineCallable(builder, 'cancelAppointment'),
    rescheduleAppointment: defineCallable(builder, 'rescheduleAppointment'),
    setAppointmentStatus: defineCallable(builder, 'setAppointmentStatus'),
    submitReview: defineCallable(builder, 'submitReview', { invalidatesTags: ['Doctor'] }),
  }),
});

export const {
  useCancelAppointmentMutation,
  useRescheduleAppointmentMutation,
  useSetAppointmentStatusMutation,
  useSubmitReviewMutation,
  useWatchAppointmentQuery,
  useWatchDoctorDayQuery,
  useWatchDoctorRequestsQuery,
  useWatchUnclosedAppointmentsQuery,
  useWatchUpcomingAppointmentsQuery,
} = appointmentsApi;
