import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { isBefore } from 'date-fns';

import { hasErrorCode } from '@/integrations/apiResult';
import type { GenJobPage, GenJobResponse } from '@/services/generated/schema';
import { cacheGenJob, genJobsApi, pickLatestGenJob, type GenJobFilter } from '@/services/genJobs';
import { flattenPages } from '@/services/pagination';
import { isGenJobActive } from '@/utils/genJobs';
import { startInterval } from '@/utils/subscriptions';

import { selectIsOnline } from './network/connectivity';
import type { RootState } from './rootReducer';
import type { AppThunk, StoreEffect } from './types';

const POLL_INTERVAL_MS = 3000;

const { cancelGenJob, createGenJob, deleteGenJob, getGenJob, listGenJobs } = genJobsApi.endpoints;
const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = genJobsApi.util;

const jobUpdateReceived = createAction<GenJobResponse>('genJobs/jobUpdateReceived');
const hasJobPayload = isAnyOf(
  jobUpdateReceived,
  getGenJob.matchFulfilled,
  createGenJob.matchFulfilled,
  cancelGenJob.matchFulfilled,
);

function selectActiveJobIds(state: RootState): Set<string> {
  const listedJobs = selectCachedArgsForQuery(state, 'listGenJobs').flatMap((filter) =>
    flattenPages(listGenJobs.select(filter)(state).data),
  );
  const singleJobs = selectCachedArgsForQuery(state, 'getGenJob').flatMap((jobId) => {
    const { data, error } = getGenJob.select(jobId)(state);
    return data && !hasErrorCode(error, 'not_found') ? [data] : [];
  });
  return new Set([...listedJobs, ...singleJobs].filter(isGenJobActive).map((job) => job.id));
}

function matchesFilter(job: GenJobResponse, { ocId, source }: GenJobFilter): boolean {
  return (!ocId || job.ocId === ocId) && (!source || job.source === source);
}

/** Replaces `job`, or inserts it in descending order of creation unless it belongs to a page that has not loaded. */
function upsertJob(pages: GenJobPage[], job: GenJobResponse): void {
  for (const { items, nextCursor } of pages) {
    const index = items.findIndex((item) => item.id === job.id || isBefore(item.createdAt, job.createdAt));
    const cachedJob = items[index];
    if (cachedJob?.id === job.id) items[index] = pickLatestGenJob(cachedJob, job);
    else if (cachedJob) items.splice(index, 0, job);
    else if (!nextCursor) items.push(job);
    if (cachedJob) return;
  }
}

function removeJob(pages: GenJobPage[], jobId: string): void {
  for (const page of pages) page.items = page.items.filter((item) => item.id !== jobId);
}

function updateJobLists(updatePages: (pages: GenJobPage[], filter: GenJobFilter) => void): AppThunk {
  return (dispatch, getState) => {
    for (const filter of selectCachedArgsForQuery(getState(), 'listGenJobs'))
      dispatch(updateQueryData('listGenJobs', filter, ({ pages }) => updatePages(pages, filter)));
  };
}

/** Keeps every cached copy of a job current, from responses, job_update events and a poll of the active jobs. */
export const synchronizeGenJobs: StoreEffect = ({ dispatch, getState, startListening, integrations }) => {
  function pollActiveJobs(): void {
    if (!selectIsOnline(getState())) return;
    for (const jobId of selectActiveJobIds(getState()))
      void dispatch(getGenJob.initiate(jobId, { subscribe: false, forceRefetch: true }));
  }

  startListening({
    matcher: hasJobPayload,
    effect: ({ payload: job }, listener) => {
      const wasActive = selectActiveJobIds(listener.getOriginalState()).has(job.id);
      dispatch(cacheGenJob(job));
      dispatch(
        updateJobLists((pages, filter) => {
          if (matchesFilter(job, filter)) upsertJob(pages, job);
        }),
      );
      // A job is paid for when it starts. When it ends, it adds to a gallery or is refunded.
      if (wasActive !== isGenJobActive(job)) dispatch(invalidateTags(['Credits', 'OcGallery']));
    },
  });
  startListening({
    matcher: deleteGenJob.matchFulfilled,
    effect: ({ meta }) => dispatch(updateJobLists((pages) => removeJob(pages, meta.arg.originalArgs))),
  });
  startListening({
    matcher: getGenJob.matchRejected,
    effect: ({ payload, meta }) => {
      if (hasErrorCode(payload, 'not_found'))
        dispatch(updateJobLists((pages) => removeJob(pages, meta.arg.originalArgs)));
    },
  });
  return [
    integrations.realtimeClient.onEvent('job_update', (job) => dispatch(jobUpdateReceived(job))),
    startInterval(pollActiveJobs, POLL_INTERVAL_MS),
  ];
};
