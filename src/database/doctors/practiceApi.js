import { doc } from 'firebase/firestore';

import { api, defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';

/** Copying the certificate, and rewriting a week of slots, take longer than other calls. */
const LONG_CALL = { timeoutMs: 60000 };

/** The endpoints with which a doctor applies and runs a practice. */
const practiceApi = api.injectEndpoints({
  endpoints: builder => ({
    watchDoctorApplication: defineLiveQuery(builder, (doctorId, { firestore }) =>
      doc(firestore, 'doctorApplications', doctorId)
    ),
    watchSchedule: defineLiveQuery(builder, (doctorId, { firestore }) =>
      doc(firestore, 'slotTemplates', doctorId)
    ),
    submitDoctorApplication: defineCallable(builder, 'submitDoctorApplication', LONG_CALL),
    saveSchedule: defineCallable(builder, 'saveSchedule', LONG_CALL),
    updateClinic: defineCallable(builder, 'updateClinic'),
    updateDoctorSettings: defineCallable(builder, 'updateDoctorSettings'),
  }),
});

export const {
  useSaveScheduleMutation,
  useSubmitDoctorApplicationMutation,
  useUpdateClinicMutation,
  useUpdateDoctorSettingsMutation,
  useWatchDoctorApplicationQuery,
  useWatchScheduleQuery,
} = practiceApi;
