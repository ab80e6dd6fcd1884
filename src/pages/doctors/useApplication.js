import { useWatchDoctorQuery } from '../../database/doctors/doctorsApi.js';
import { useWatchDoctorApplicationQuery } from '../../database/doctors/practiceApi.js';

/** Follows a user's application and `doctors` document as one query. Each may be null. */
export const useApplication = doctorId => {
  const applicationQuery = useWatchDoctorApplicationQuery(doctorId);
  const doctorQuery = useWatchDoctorQuery(doctorId);
  const application = applicationQuery.currentData;
  const doctor = doctorQuery.currentData;
  // The two documents are created together, but their listeners do not fire together.
  const isLoaded = application === null || Boolean(application && doctor);

  return {
    ...applicationQuery,
    currentData: isLoaded ? { application, doctor } : undefined,
    error: applicationQuery.error ?? doctorQuery.error,
    refetch: () => Promise.all([applicationQuery.refetch(), doctorQuery.refetch()]),
  };
};
