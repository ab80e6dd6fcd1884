import { doctorsApi, useWatchDoctorQuery } from '../database/doctors/doctorsApi.js';

/** Follows a doctor. Until the listener answers, it gives the copy that a list has fetched. */
export const useLiveDoctor = doctorId => {
  const liveQuery = useWatchDoctorQuery(doctorId, { skip: !doctorId });
  const cachedQuery = doctorsApi.endpoints.getDoctor.useQueryState(doctorId);
  if (liveQuery.currentData !== undefined) return liveQuery;
  const { currentData, fulfilledTimeStamp } = cachedQuery;
  return { ...liveQuery, currentData, fulfilledTimeStamp };
};
