import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildGenJob, buildSucceededGenJob } from '@test/factories/genJobs';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { GenJobHistoryScreen } from './GenJobHistoryScreen';

const JOB = buildSucceededGenJob();

function renderHistory(jobs) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /gen', buildPage(jobs));
  return renderScreen(GenJobHistoryScreen, { integrations });
}

async function confirmDeletion(user) {
  await user.press(screen.getByRole('button', { name: /^Options for/ }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete this generation?');
  await user.press(screen.getByRole('button', { name: 'Delete' }));
}

test('opens Generate from the empty state', async () => {
  const { user, getPathname } = await renderHistory([]);

  await user.press(screen.getByRole('button', { name: 'Generate an image' }));

  expect(getPathname()).toBe('/generate');
});

test('opens the results of a job', async () => {
  const { user, getPathname } = await renderHistory([JOB]);

  await user.press(screen.getByText(JOB.prompt));

  expect(getPathname()).toBe('/generations/job-1');
});

test('removes a deleted job from the list', async () => {
  const { httpClient, user } = await renderHistory([JOB]);
  httpClient.stubResponse('DELETE /gen/job-1');

  await confirmDeletion(user);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('keeps a job whose deletion fails', async () => {
  const { httpClient, user } = await renderHistory([JOB]);
  httpClient.stubError('DELETE /gen/job-1', 503, 'service_unavailable');

  await confirmDeletion(user);

  expect(await screen.findByText(/Penlight is having trouble/)).toBeOnTheScreen();
  expect(screen.getByText(JOB.prompt)).toBeOnTheScreen();
});

test('cancels a queued job from its menu', async () => {
  const { httpClient, user } = await renderHistory([buildGenJob()]);
  httpClient.stubResponse('POST /gen/job-1/cancel', buildGenJob({ status: 'failed', error: 'cancelled', version: 2 }));
  await user.press(screen.getByRole('button', { name: /^Options for/ }));

  await user.press(screen.getByRole('button', { name: 'Cancel job' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
