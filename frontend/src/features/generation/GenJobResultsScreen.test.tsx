import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildGenJob, buildSucceededGenJob } from '@test/factories/genJobs';
import { buildMedia } from '@test/factories/media';
import { buildOcListItem, buildOcSummary } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { GenJobResultsScreen } from './GenJobResultsScreen';

const RESULTS = [buildMedia({ id: 'media-1' }), buildMedia({ id: 'media-2' })];
const IMAGE_JOB = buildSucceededGenJob({ oc: buildOcSummary(), style: 'pastel', resultCount: 2, results: RESULTS });
const FAILED_JOB = buildGenJob({ status: 'failed', error: 'output_blocked' });

function renderResults(job = IMAGE_JOB, integrations = createFakeIntegrations()) {
  if (job) integrations.httpClient.stubResponse('GET /gen/job-1', job);
  else integrations.httpClient.stubError('GET /gen/job-1', 404, 'not_found');
  return renderScreen(GenJobResultsScreen, { integrations, params: { jobId: 'job-1' } });
}

test('replaces the progress with the results when the job finishes', async () => {
  const { realtimeClient } = await renderResults(buildGenJob({ status: 'running' }));

  await act(async () => realtimeClient.publishEvent('job_update', IMAGE_JOB));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([
  ['Make Card', '/cards/new', { mediaId: 'media-2', ocId: 'oc-1' }],
  ['Publish', '/compose/fan-art', { mediaId: 'media-2' }],
  ['Report', '/report', { targetType: 'gen_result', targetId: 'media-2' }],
  ['Reuse prompt', '/generate', { prompt: IMAGE_JOB.prompt, style: 'pastel', ocId: 'oc-1' }],
])('%s opens %s', async (name, expectedPathname, expectedParams) => {
  const { user, getPathname, getSearchParams } = await renderResults();
  await user.press(screen.getByRole('radio', { name: 'Picture 2' }));

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPathname);
  expect(getSearchParams()).toMatchObject(expectedParams);
});

test('opens the viewer at the selected image', async () => {
  const { user } = await renderResults();
  await user.press(screen.getByRole('radio', { name: 'Picture 2' }));

  await user.press(screen.getByRole('button', { name: 'View full screen' }));

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('saves the selected image to the device', async () => {
  const { photoLibrary, user } = await renderResults();
  await user.press(screen.getByRole('radio', { name: 'Picture 2' }));

  await user.press(screen.getByRole('button', { name: 'Save to device' }));

  expect(photoLibrary.savedUris).toEqual([expect.stringContaining('/media/media-2/original')]);
});

test('replaces Save with a link to settings if the permission is denied', async () => {
  const integrations = createFakeIntegrations();
  integrations.photoLibrary.permission = 'denied';

  await renderResults(IMAGE_JOB, integrations);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to device' })).toBeNull();
});

test("sets the selected image as the main image of the job's OC", async () => {
  const { httpClient, user } = await renderResults();

  await user.press(screen.getByRole('button', { name: 'Set as OC image' }));

  expect(httpClient.getRequests('PATCH /oc/oc-1')).toMatchObject([{ body: { mainMediaId: 'media-1' } }]);
});

test('sets the image of a chosen OC if the job has none', async () => {
  const { httpClient, user } = await renderResults(buildSucceededGenJob());
  httpClient.stubResponse('GET /oc', buildPage([buildOcListItem({ id: 'oc-2', name: 'Juno' })]));
  await user.press(screen.getByRole('button', { name: 'Set as OC image' }));

  await user.press(await screen.findByRole('radio', { name: 'Juno' }));

  await waitFor(() => expect(httpClient.getRequests('PATCH /oc/oc-2')).toHaveLength(1));
});

test('offers playback and no image actions for a video', async () => {
  const video = buildMedia({ mime: 'video/mp4', durationSec: 4 });

  await renderResults(buildSucceededGenJob({ kind: 'video', results: [video] }));

  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Make Card|Set as OC image/ })).toBeNull();
});

test('explains why some results are missing', async () => {
  await renderResults({ ...IMAGE_JOB, resultCount: 4, error: 'timed_out' });

  expect(screen.getByText(/^2 of 4 came out. It took too long/)).toBeOnTheScreen();
});

test('says that a moderator hid the results', async () => {
  await renderResults({ ...IMAGE_JOB, results: [] });

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
});

test('disables publishing while offline, and says why', async () => {
  const rendered = await renderResults();

  await act(async () => setOnline(rendered, false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to publish.")).toBeOnTheScreen();
});

test('shows the reason and the refund of a failed job', async () => {
  await renderResults(FAILED_JOB);

  expect(screen.getByText("The result didn't fit our community rules.")).toBeOnTheScreen();
  expect(screen.getByText("It didn't use your allowance or credits.")).toBeOnTheScreen();
});

test('keeps the edited prompt of a failed chat job in its chat', async () => {
  const { user, getSearchParams } = await renderResults({ ...FAILED_JOB, ocId: 'oc-1', source: 'chat' });

  await user.press(screen.getByRole('button', { name: 'Edit prompt' }));

  expect(getSearchParams()).toMatchObject({ ocId: 'oc-1', source: 'chat' });
});

test('reuses the prompt of a succeeded chat job outside its chat', async () => {
  const { user, getSearchParams } = await renderResults({ ...IMAGE_JOB, source: 'chat' });

  await user.press(screen.getByRole('button', { name: 'Reuse prompt' }));

  expect(getSearchParams()).toMatchObject({ source: 'standalone' });
});

test('shows the new job after Try again', async () => {
  const { httpClient, user } = await renderResults(FAILED_JOB);
  httpClient.stubResponse('POST /gen', buildGenJob({ id: 'job-2' }));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('progressbar', { name: 'Queued' })).toBeOnTheScreen();
});

test('loads the job again on Retry', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /gen/job-1', 503, 'service_unavailable');
  const { user } = await renderScreen(GenJobResultsScreen, { integrations, params: { jobId: 'job-1' } });
  integrations.httpClient.stubResponse('GET /gen/job-1', IMAGE_JOB);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('says that a deleted job is gone', async () => {
  await renderResults(null);

  expect(screen.getByText('This generation is gone')).toBeOnTheScreen();
  expect(screen.getByText('It was deleted from your Generations.')).toBeOnTheScreen();
});
