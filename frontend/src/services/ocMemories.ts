import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import type { OcMemories, OcMemoryRequest } from './generated/schema';

const ocMemoriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOcMemories: build.query<OcMemories, string>({
      query: (ocId) => ({ path: `/oc/${ocId}/memories` }),
    }),
    addOcMemory: build.mutation<OcMemories, OcMemoryRequest & { ocId: string }>({
      query: ({ ocId, ...body }) => ({ method: 'POST', path: `/oc/${ocId}/memories`, body }),
      onQueryStarted: ({ ocId }, lifecycle) => cacheSavedMemories(ocId, lifecycle),
    }),
    replaceOcMemories: build.mutation<OcMemories, OcMemories & { ocId: string }>({
      query: ({ ocId, ...body }) => ({ method: 'PUT', path: `/oc/${ocId}/memories`, body }),
      onQueryStarted: ({ ocId }, lifecycle) => cacheSavedMemories(ocId, lifecycle),
    }),
  }),
});

type SaveLifecycle = { dispatch: (action: UnknownAction) => unknown; queryFulfilled: Promise<{ data: OcMemories }> };

async function cacheSavedMemories(ocId: string, { dispatch, queryFulfilled }: SaveLifecycle): Promise<void> {
  // The caller of the mutation reports a failure.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(ocMemoriesApi.util.upsertQueryEntries([{ endpointName: 'getOcMemories', arg: ocId, value: result.data }]));
}

export const { useAddOcMemoryMutation, useGetOcMemoriesQuery, useReplaceOcMemoriesMutation } = ocMemoriesApi;
