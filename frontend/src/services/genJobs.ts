import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import type { GenJobPage, GenJobRequest, GenJobResponse, GenJobSource, GenQuotaResponse } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export type GenJobFilter = { ocId?: string; source?: GenJobSource };

/** Responses and socket events can arrive out of order. */
export function pickLatestGenJob(cachedJob: GenJobResponse, receivedJob: GenJobResponse): GenJobResponse {
  return receivedJob.version >= cachedJob.version ? receivedJob : cachedJob;
}

/** The synchronizeGenJobs effect applies the results of these mutations to the cache. */
export const genJobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listGenJobs: build.infiniteQuery<GenJobPage, GenJobFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam }) => ({ path: '/gen', params: { ...filter, cursor: pageParam } }),
      providesTags: ['GenJob'],
    }),
    getGenJob: build.query<GenJobResponse, string>({
      query: (jobId) => ({ path: `/gen/${jobId}` }),
      merge: pickLatestGenJob,
      providesTags: ['GenJob'],
    }),
    getGenQuota: build.query<GenQuotaResponse, void>({
      query: () => ({ path: '/gen/quota' }),
      providesTags: ['Credits'],
    }),
    createGenJob: build.mutation<GenJobResponse, GenJobRequest>({
      query: (body) => ({ method: 'POST', path: '/gen', body }),
    }),
    cancelGenJob: build.mutation<GenJobResponse, string>({
      query: (jobId) => ({ method: 'POST', path: `/gen/${jobId}/cancel` }),
    }),
    deleteGenJob: build.mutation<void, string>({
      query: (jobId) => ({ method: 'DELETE', path: `/gen/${jobId}` }),
      invalidatesTags: (_result, error) => (error ? [] : ['OcGallery']),
    }),
  }),
});

/** The action that stores `job` as the result of getGenJob, unless a later version is cached. */
export function cacheGenJob(job: GenJobResponse): UnknownAction {
  return genJobsApi.util.upsertQueryEntries([{ endpointName: 'getGenJob', arg: job.id, value: job }]);
}

export const {
  useCancelGenJobMutation,
  useCreateGenJobMutation,
  useDeleteGenJobMutation,
  useGetGenJobQuery,
  useGetGenQuotaQuery,
  useLazyGetGenQuotaQuery,
  useListGenJobsInfiniteQuery,
} = genJobsApi;
