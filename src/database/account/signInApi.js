import { signInWithCustomToken } from 'firebase/auth';

import { api, defineCallable } from '../api.js';
import { callFunction } from '../callFunction.js';
import { createQueryFn } from '../createQueryFn.js';

export const {
  useAddSignInIdentifierMutation,
  useCompleteSignUpMutation,
  useGetSignInOptionsQuery,
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getSignInOptions: builder.query({ query: () => ({ name: 'getSignInOptions' }) }),
    requestSignInCode: defineCallable(builder, 'requestSignInCode'),
    completeSignUp: defineCallable(builder, 'completeSignUp'),
    addSignInIdentifier: defineCallable(builder, 'addSignInIdentifier'),
    signInWithCode: builder.mutation({
      queryFn: createQueryFn(async (data, context) => {
        const { token } = await callFunction({ name: 'verifySignInCode', data }, context);
        await signInWithCustomToken(context.auth, token);
      }),
    }),
  }),
});
