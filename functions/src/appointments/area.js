import {
  bookingSchema,
  reviewSchema,
  SLOT_PROPERTIES,
} from '@kushal/domain/appointments/schemas.js';
import { buildObjectSchema, ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';
import { INSTANT_SCHEMA, REASON_SCHEMA } from '@kushal/domain/doctors/schemas.js';

import { bookAppointment } from './bookAppointment.js';
import { cancelAppointment } from './cancelAppointment.js';
import { declineExpiredRequests } from './declineExpiredRequests.js';
import { removeReview, reportReview } from './moderateReview.js';
import { rescheduleAppointment } from './rescheduleAppointment.js';
import { setAppointmentStatus } from './setAppointmentStatus.js';
import { submitReview } from './submitReview.js';
import { deleteUserData, exportUserData } from './userData.js';

/** Lower than the default, because each call reaches a doctor or an operator. */
const HOURLY_RATE_LIMIT = { limit: 40, windowMs: HOUR_MS };

export const appointmentsArea = {
  callables: {
    bookAppointment: {
      access: 'account',
      schema: bookingSchema,
      rateLimit: HOURLY_RATE_LIMIT,
      handle: bookAppointment,
    },
    rescheduleAppointment: {
      access: 'account',
      schema: buildObjectSchema({ appointmentId: ID_SCHEMA, ...SLOT_PROPERTIES }),
      rateLimit: HOURLY_RATE_LIMIT,
      handle: rescheduleAppointment,
    },
    cancelAppointment: {
      access: 'account',
      schema: buildObjectSchema({ appointmentId: ID_SCHEMA }),
      handle: cancelAppointment,
    },
    setAppointmentStatus: {
      access: 'doctor',
      schema: buildObjectSchema(
        {
          appointmentId: ID_SCHEMA,
          start: INSTANT_SCHEMA,
          status: { enum: ['confirmed', 'declined', 'cancelled', 'completed', 'no_show'] },
          reason: REASON_SCHEMA,
        },
        ['reason']
      ),
      handle: setAppointmentStatus,
    },
    submitReview: { access: 'account', schema: reviewSchema, handle: submitReview },
    reportReview: {
      access: 'account',
      schema: buildObjectSchema({ reviewId: ID_SCHEMA, reason: REASON_SCHEMA }),
      rateLimit: HOURLY_RATE_LIMIT,
      handle: reportReview,
    },
    removeReview: {
      access: 'operator',
      schema: buildObjectSchema({ reviewId: ID_SCHEMA }),
      handle: removeReview,
    },
  },
  jobs: { declineExpiredRequests: { intervalMinutes: 1, run: declineExpiredRequests } },
  exportUserData,
  deleteUserData,
};
