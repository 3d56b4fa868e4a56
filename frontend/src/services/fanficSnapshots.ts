import { api } from './api';
import type { FanficSnapshotResponse } from './generated/schema';

const fanficSnapshotsApi = api.enhanceEndpoints({ addTagTypes: ['FanficSnapshot'] }).injectEndpoints({
  endpoints: (build) => ({
    getFanficSnapshot: build.query<FanficSnapshotResponse, string>({
      query: (snapshotId) => ({ path: `/fanfic-snapshots/${snapshotId}` }),
      providesTags: ['FanficSnapshot'],
    }),
  }),
});

export const { useGetFanficSnapshotQuery } = fanficSnapshotsApi;
