import { api } from './api';
import type { FanficSnapshotResponse } from './generated/schema';

const fanficSnapshotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFanficSnapshot: build.query<FanficSnapshotResponse, string>({
      query: (snapshotId) => ({ path: `/fanfic-snapshots/${snapshotId}` }),
      providesTags: ['Fanfic'],
    }),
  }),
});

export const { useGetFanficSnapshotQuery } = fanficSnapshotsApi;
