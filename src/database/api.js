import { createApi } from '@reduxjs/toolkit/query/react';

import { callFunction } from './callFunction.js';
import { createQueryFn } from './createQueryFn.js';

/** Each area injects its endpoints. An endpoint's `query` returns `{ name, data, timeoutMs }`. */
export const api = createApi({
  baseQuery: createQueryFn(callFunction),
  endpoints: () => ({}),
  keepUnusedDataFor: 1800,
  refetchOnMountOrArgChange: 60,
  refetchOnReconnect: true,
});

/** Defines a mutation whose argument is the `data` of the callable `name`. */
export const defineCallable = (builder, name, { timeoutMs, ...options } = {}) =>
  builder.mutation({ query: data => ({ name, data, timeoutMs }), ...options });
