import { reportAppError } from '../../utilities/toAppError.js';
import { api } from '../api.js';

const POSITION_LIFETIME_SECONDS = 300;

/** The position lives in the query cache, so it is shared between pages and never persisted. */
const positionApi = api.injectEndpoints({
  endpoints: builder => ({
    getPosition: builder.query({
      queryFn: async (_, { extra: { location, crashReporter }, getState }) => {
        const outcome = await location.getCurrentPosition().then(
          position => ({ data: position }),
          error => ({ error: reportAppError(error, crashReporter) })
        );
        // An area that was chosen during the search is newer than the device's answer.
        const { isSuccess, data } = selectPositionQuery(getState());
        return isSuccess ? { data } : outcome;
      },
      keepUnusedDataFor: POSITION_LIFETIME_SECONDS,
    }),
  }),
});

export const { useGetPositionQuery } = positionApi;

export const selectPositionQuery = positionApi.endpoints.getPosition.select();

/** Replaces the device's position, and any pending request for it, with a pin code's `area`. */
export const overridePosition = area =>
  api.util.upsertQueryEntries([{ endpointName: 'getPosition', arg: undefined, value: area }]);
