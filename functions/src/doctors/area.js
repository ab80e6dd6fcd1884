import { BOOLEAN_SCHEMA, buildObjectSchema, ID_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { HOUR_MS } from '@kushal/domain/common/time.js';
import {
  applicationSchema,
  clinicFormSchema,
  INSTANT_SCHEMA,
  REASON_SCHEMA,
  scheduleChangeSchema,
} from '@kushal/domain/doctors/schemas.js';

import { approveDoctor, rejectDoctor } from './decideApplication.js';
import { fillSlots } from './fillSlots.js';
import { saveSchedule } from './saveSchedule.js';
import { submitApplication } from './submitApplication.js';
import { reinstateDoctor, suspendDoctor } from './suspendDoctor.js';
import { updateClinic } from './updateClinic.js';
import { updateDoctorSettings } from './updateDoctorSettings.js';
import { deleteUserData, exportUserData } from './userData.js';

const SETTING_PROPERTIES = { autoConfirm: BOOLEAN_SCHEMA, pediatricEmergency: BOOLEAN_SCHEMA };

const defineOperatorCallable = (handle, properties) => ({
  access: 'operator',
  schema: buildObjectSchema({ doctorId: ID_SCHEMA, ...properties }),
  handle,
});

export const doctorsArea = {
  callables: {
    submitDoctorApplication: {
      access: 'account',
      schema: applicationSchema,
      rateLimit: { limit: 10, windowMs: HOUR_MS },
      handle: submitApplication,
    },
    saveSchedule: { access: 'doctor', schema: scheduleChangeSchema, handle: saveSchedule },
    updateClinic: {
      access: 'doctor',
      schema: clinicFormSchema,
      // A change of address sends an SMS to each booked patient.
      rateLimit: { limit: 10, windowMs: HOUR_MS },
      handle: updateClinic,
    },
    updateDoctorSettings: {
      access: 'doctor',
      schema: buildObjectSchema(SETTING_PROPERTIES, Object.keys(SETTING_PROPERTIES)),
      handle: updateDoctorSettings,
    },
    approveDoctor: defineOperatorCallable(approveDoctor, { submittedAt: INSTANT_SCHEMA }),
    rejectDoctor: defineOperatorCallable(rejectDoctor, {
      submittedAt: INSTANT_SCHEMA,
      reason: REASON_SCHEMA,
    }),
    suspendDoctor: defineOperatorCallable(suspendDoctor, { reason: REASON_SCHEMA }),
    reinstateDoctor: defineOperatorCallable(reinstateDoctor),
  },
  jobs: { fillSlots: { intervalMinutes: 15, run: fillSlots } },
  exportUserData,
  deleteUserData,
};
