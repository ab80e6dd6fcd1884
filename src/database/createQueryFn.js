import { DomainError } from '@kushal/domain/common/DomainError.js';

import { reportAppError } from '../utilities/toAppError.js';
import { withTimeout } from '../utilities/withTimeout.js';

/** Returns the second parameter of every endpoint function: the services, `userId` and the store. */
const getEndpointContext = ({ extra, getState, dispatch }) => ({
  ...extra,
  userId: getState().session.user?.id ?? null,
  getState,
  dispatch,
});

/** Adapts `request(argument, context)` to an RTK Query `queryFn`. It fails at once when offline. */
export const createQueryFn = request => async (argument, queryApi) => {
  try {
    if (!queryApi.getState().runtime.isOnline) throw new DomainError('unreachable');
    return { data: (await request(argument, getEndpointContext(queryApi))) ?? null };
  } catch (error) {
    return { error: reportAppError(error, queryApi.extra.crashReporter) };
  }
};

/** Like `createQueryFn`, with the read timeout. */
export const createReadFn = read =>
  createQueryFn((argument, context) =>
    withTimeout(read(argument, context), context.timeouts.readMs)
  );
