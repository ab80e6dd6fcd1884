import { CALLABLE_FUNCTION_NAME } from '@kushal/domain/common/deployment.js';
import { httpsCallable } from 'firebase/functions';

import { withTimeout } from '../utilities/withTimeout.js';

/** Invokes the callable `name`. The SDK's own timeout does not cover its token refresh. */
export const callFunction = async ({ name, data = {}, timeoutMs }, { functions, timeouts }) => {
  const timeout = timeoutMs ?? timeouts.callMs;
  const request = httpsCallable(functions, CALLABLE_FUNCTION_NAME, { timeout })({ name, data });
  return (await withTimeout(request, timeout)).data;
};
