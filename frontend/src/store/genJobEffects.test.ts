import { genJobsApi } from '@/services/genJobs';
import { flattenPages } from '@/services/pagination';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildGenJob, buildGenQuota, buildSucceededGenJob } from '@test/factories/genJobs';
import { buildPage } from '@test/factories/pages';
import { openTestStore } from '@test/openTestStore';

const { getGenJob, getGenQuota, listGenJobs } = genJobsApi.endpoints;

async function openStoreWithJobs(page, filter = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /gen', page);
  const { store } = await openTestStore(integrations);
  await store.dispatch(listGenJobs.initiate(filter));
  const getListedJobs = () => flattenPages(listGenJobs.select(filter)(store.getState()).data);
  return { ...integrations, store, getListedJobs };
}

test('applies job_update to a listed job', async () => {
  const { realtimeClient, getListedJobs } = await openStoreWithJobs(buildPage([buildGenJob()]));

  realtimeClient.publishEvent('job_update', buildSucceededGenJob());

  expect(getListedJobs()).toMatchObject([{ status: 'succeeded' }]);
});

test('ignores an update with an older version', async () => {
  const { realtimeClient, store, getListedJobs } = await openStoreWithJobs(buildPage([buildGenJob()]));
  realtimeClient.publishEvent('job_update', buildSucceededGenJob());

  realtimeClient.publishEvent('job_update', buildGenJob({ status: 'running', version: 2 }));

  expect(getListedJobs()).toMatchObject([{ status: 'succeeded' }]);
  expect(getGenJob.select('job-1')(store.getState()).data).toMatchObject({ status: 'succeeded' });
});

test('inserts a new job before older ones', async () => {
  const olderJob = buildGenJob({ id: 'older', createdAt: '2020-01-01T00:00:00Z' });
  const { realtimeClient, getListedJobs } = await openStoreWithJobs(buildPage([olderJob]));

  realtimeClient.publishEvent('job_update', buildGenJob({ id: 'newer' }));

  expect(getListedJobs().map((job) => job.id)).toEqual(['newer', 'older']);
});

test('does not insert a job that belongs to an unloaded page', async () => {
  const { realtimeClient, getListedJobs } = await openStoreWithJobs(buildPage([buildGenJob()], 'next-cursor'));

  realtimeClient.publishEvent('job_update', buildGenJob({ id: 'older', createdAt: '2020-01-01T00:00:00Z' }));

  expect(getListedJobs()).toHaveLength(1);
});

test('inserts only matching jobs into a filtered list', async () => {
  const { realtimeClient, getListedJobs } = await openStoreWithJobs(buildPage(), { ocId: 'oc-1', source: 'chat' });

  realtimeClient.publishEvent('job_update', buildGenJob({ id: 'other-oc', ocId: 'oc-2', source: 'chat' }));
  realtimeClient.publishEvent('job_update', buildGenJob({ id: 'other-source', ocId: 'oc-1' }));
  realtimeClient.publishEvent('job_update', buildGenJob({ id: 'matching', ocId: 'oc-1', source: 'chat' }));

  expect(getListedJobs().map((job) => job.id)).toEqual(['matching']);
});

test('polls an active job every 3 seconds', async () => {
  const { httpClient } = await openStoreWithJobs(buildPage([buildGenJob()]));
  httpClient.stubResponse('GET /gen/job-1', buildGenJob());

  await jest.advanceTimersByTimeAsync(9000);

  expect(httpClient.getRequests('GET /gen/job-1')).toHaveLength(3);
});

test('stops polling once a poll returns the finished job', async () => {
  const { httpClient, getListedJobs } = await openStoreWithJobs(buildPage([buildGenJob()]));
  httpClient.stubResponse('GET /gen/job-1', buildSucceededGenJob());

  await jest.advanceTimersByTimeAsync(9000);

  expect(getListedJobs()).toMatchObject([{ status: 'succeeded' }]);
  expect(httpClient.getRequests('GET /gen/job-1')).toHaveLength(1);
});

test('removes a polled job that the server does not have', async () => {
  const { httpClient, getListedJobs } = await openStoreWithJobs(buildPage([buildGenJob()]));
  httpClient.stubError('GET /gen/job-1', 404, 'not_found');

  await jest.advanceTimersByTimeAsync(3000);

  expect(getListedJobs()).toEqual([]);
});

test('refetches the quota when a job ends', async () => {
  const { httpClient, realtimeClient, store } = await openStoreWithJobs(buildPage([buildGenJob()]));
  httpClient.stubResponse('GET /gen/quota', buildGenQuota());
  await store.dispatch(getGenQuota.initiate());

  realtimeClient.publishEvent('job_update', buildGenJob({ status: 'failed', error: 'timed_out', version: 3 }));
  await jest.advanceTimersByTimeAsync(0);

  expect(httpClient.getRequests('GET /gen/quota')).toHaveLength(2);
});
