import { createSlice } from '@reduxjs/toolkit';

/** The verified facilities, kept for use offline. Each revision is the cursor of one collection. */
const initialState = { byId: {}, facilityRevision: 0, tombstoneRevision: 0, lastUpdatedAt: null };

const slice = createSlice({
  name: 'facilities',
  initialState,
  reducers: {
    /** The payload is one page of facilities, in revision order. */
    facilitiesReceived: (state, { payload: facilities }) => {
      facilities.forEach(({ nameKey, verification, verified, ...facility }) => {
        state.byId[facility.id] = facility;
        state.facilityRevision = facility.revision;
      });
    },
    /** The payload holds the new tombstones in revision order, and the time of the refresh. */
    facilityRefreshCompleted: (state, { payload: { tombstones, completedAt } }) => {
      tombstones.forEach(({ id, revision }) => {
        // A facility with a later revision was verified again after its tombstone was read.
        if (state.byId[id]?.revision < revision) delete state.byId[id];
        state.tombstoneRevision = revision;
      });
      state.lastUpdatedAt = completedAt;
    },
  },
});

export const { facilitiesReceived, facilityRefreshCompleted } = slice.actions;
export const facilitiesReducer = slice.reducer;
