import { sortByDistance } from '@kushal/domain/facilities/nearbyFacilities.js';
import { createSelector } from '@reduxjs/toolkit';

import { selectPositionQuery } from '../database/facilities/positionApi.js';
import { selectUserPosition } from './settings.js';

export const selectFacilitiesById = state => state.facilities.byId;

export const selectFacilities = createSelector([selectFacilitiesById], Object.values);

/** The time of the last complete refresh, or null when there has been none. */
export const selectFacilitiesUpdatedAt = state => state.facilities.lastUpdatedAt;

/** The last device or chosen position, otherwise the saved area's centroid, otherwise null. */
export const selectPosition = state => selectPositionQuery(state).data ?? selectUserPosition(state);

/** Every cached facility as `{ facility, distanceKm }`, nearest first. */
export const selectNearbyFacilities = createSelector(
  [selectFacilities, selectPosition],
  sortByDistance
);
