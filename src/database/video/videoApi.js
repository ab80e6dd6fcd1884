import { api } from '../api.js';

export const { useJoinVideoVisitQuery } = api.injectEndpoints({
  endpoints: builder => ({
    /** Returns `{ iceServers, opensAt }`, with `opensAt` on the device's clock. */
    joinVideoVisit: builder.query({
      query: appointmentId => ({ name: 'joinVideoVisit', data: { appointmentId } }),
      transformResponse: ({ iceServers, opensInMs }) => ({
        iceServers,
        opensAt: Date.now() + opensInMs,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
