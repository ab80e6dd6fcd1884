import { httpsCallableFromURL } from 'firebase/functions';

import { withTimeout } from '../utilities/withTimeout.js';

/** Invokes the callable `name`. The SDK's own timeout does not cover its token refresh. */
export const callFunction = async (
  { name, data = {}, timeoutMs },
  { functions, callableUrl, timeouts }
) => {
  const timeout = timeoutMs ?? timeouts.callMs;
  const request = httpsCallableFromURL(functions, callableUrl, { timeout })({ name, data });
  return (await withTimeout(request, timeout)).data;
};
