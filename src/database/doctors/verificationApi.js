import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { defineCallable } from '../api.js';
import { defineLiveQuery } from '../defineLiveQuery.js';
import { doctorsApi } from './doctorsApi.js';

export const verificationApi = doctorsApi.injectEndpoints({
  endpoints: builder => {
    const defineDecision = name =>
      defineCallable(builder, name, { timeoutMs: 60000, invalidatesTags: ['DoctorIndex'] });

    return {
      watchDoctorApplications: defineLiveQuery(builder, ({ status, itemLimit }, { firestore }) =>
        query(
          collection(firestore, 'doctorApplications'),
          where('status', '==', status),
          orderBy('submittedAt', status === 'pending' ? 'asc' : 'desc'),
          limit(itemLimit)
        )
      ),
      approveDoctor: defineDecision('approveDoctor'),
      rejectDoctor: defineDecision('rejectDoctor'),
      suspendDoctor: defineDecision('suspendDoctor'),
      reinstateDoctor: defineDecision('reinstateDoctor'),
    };
  },
});

export const {
  useApproveDoctorMutation,
  useReinstateDoctorMutation,
  useRejectDoctorMutation,
  useSuspendDoctorMutation,
} = verificationApi;
