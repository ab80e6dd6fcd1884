import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { api, defineCallable } from '../api.js';

/** Both callables visit every collection. */
const TIMEOUT = { timeoutMs: 2 * MINUTE_MS };

export const { useDeleteMyAccountMutation, useExportMyDataMutation } = api.injectEndpoints({
  endpoints: builder => ({
    exportMyData: defineCallable(builder, 'exportMyData', TIMEOUT),
    deleteMyAccount: defineCallable(builder, 'deleteMyAccount', TIMEOUT),
  }),
});
