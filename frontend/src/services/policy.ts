import { api } from './api';
import type { PolicyResponse } from './generated/schema';

const policyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPolicy: build.query<PolicyResponse, void>({ query: () => ({ path: '/policy' }) }),
  }),
});

export const { useGetPolicyQuery } = policyApi;
