import { api, defineCallable } from '../api.js';

const prescriptionsApi = api.injectEndpoints({
  endpoints: builder => ({ writePrescription: defineCallable(builder, 'writePrescription') }),
});

export const { useWritePrescriptionMutation } = prescriptionsApi;
