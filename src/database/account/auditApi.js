import { collection } from 'firebase/firestore';

import { api } from '../api.js';
import { definePagedQuery } from '../definePagedQuery.js';

export const auditApi = api.injectEndpoints({
  endpoints: builder => ({
    listAuditEvents: definePagedQuery(builder, {
      buildQuery: (argument, { firestore }) => collection(firestore, 'auditEvents'),
      orderField: 'createdAt',
      direction: 'desc',
    }),
  }),
});
