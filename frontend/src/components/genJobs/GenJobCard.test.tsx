import { screen } from '@testing-library/react-native';

import { buildGenJob, buildSucceededGenJob } from '@test/factories/genJobs';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { GenJobCard } from './GenJobCard';

const renderCard = (job) => renderScreen(() => <GenJobCard job={job} />);

test('shows the elapsed time of a running job', async () => {
  await renderCard(buildGenJob({ status: 'running' }));

  await advanceTime(8000);

  expect(screen.getByRole('progressbar', { name: 'Running' })).toBeOnTheScreen();
  expect(screen.getByText('0:08')).toBeOnTheScreen();
});

test('cancels a queued job', async () => {
  const { httpClient, user } = await renderCard(buildGenJob());

  await user.press(screen.getByRole('button', { name: 'Cancel job' }));

  expect(httpClient.getRequests('POST /gen/job-1/cancel')).toHaveLength(1);
});

test('explains a cancellation that arrives after the job has started', async () => {
  const { httpClient, user } = await renderCard(buildGenJob());
  httpClient.stubError('POST /gen/job-1/cancel', 409, 'job_status_conflict');

  await user.press(screen.getByRole('button', { name: 'Cancel job' }));

  expect(await screen.findByText('This job has already started')).toBeOnTheScreen();
});

test('offers no cancellation for a running job', async () => {
  await renderCard(buildGenJob({ status: 'running' }));

  expect(screen.queryByRole('button', { name: 'Cancel job' })).toBeNull();
});

test('opens the results of a succeeded job', async () => {
  const { user, getPathname } = await renderCard(buildSucceededGenJob());

  await user.press(screen.getByText('Your scene is ready'));

  expect(getPathname()).toBe('/generations/job-1');
});

test('does not call a job ready if a moderator hid its results', async () => {
  await renderCard(buildSucceededGenJob({ results: [] }));

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
  expect(screen.queryByText('Your scene is ready')).toBeNull();
});

test('shows the reason for a failure', async () => {
  await renderCard(buildGenJob({ status: 'failed', error: 'timed_out' }));

  expect(screen.getByText('It took too long, so we stopped it.')).toBeOnTheScreen();
});

test('retries a failed job in the same conversation', async () => {
  const settings = { ocId: 'oc-1', source: 'chat', style: 'retro', resultCount: 2 };
  const { httpClient, user } = await renderCard(buildGenJob({ status: 'failed', error: 'timed_out', ...settings }));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(httpClient.getRequests('POST /gen')).toMatchObject([{ body: settings }]);
});
