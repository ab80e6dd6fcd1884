import { api } from '../api.js';
import { callFunction } from '../callFunction.js';
import { createReadFn } from '../createQueryFn.js';

export const videoApi = api.injectEndpoints({
  endpoints: builder => ({
    /** Returns `{ iceServers, opensAt }`, with `opensAt` on the device's clock. */
    joinVideoVisit: builder.query({
      // The page waits for this, so it has the timeout of a read.
      queryFn: createReadFn(async (appointmentId, context) => {
        const request = { name: 'joinVideoVisit', data: { appointmentId } };
        const { iceServers, opensInMs } = await callFunction(request, context);
        return { iceServers, opensAt: Date.now() + opensInMs };
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useJoinVideoVisitQuery } = videoApi;
