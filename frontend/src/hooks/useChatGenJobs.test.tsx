import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildSucceededGenJob } from '@test/factories/genJobs';
import { buildPage } from '@test/factories/pages';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { useChatGenJobs } from './useChatGenJobs';

const PAGES_BY_CURSOR = {
  first: buildPage([buildSucceededGenJob({ id: 'march', createdAt: '2020-03-01T00:00:00Z' })], 'second'),
  second: buildPage([buildSucceededGenJob({ id: 'february', createdAt: '2020-02-01T00:00:00Z' })], 'third'),
  third: buildPage([buildSucceededGenJob({ id: 'january', createdAt: '2020-01-01T00:00:00Z' })]),
};

function renderJobIds(oldestTime?: string) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubHandler('GET /gen', ({ params }) => ({
    data: PAGES_BY_CURSOR[params.cursor ?? 'first'],
  }));
  function JobIds() {
    const jobs = useChatGenJobs('oc-1', oldestTime);
    return <Text>{jobs.map((job) => job.id).join()}</Text>;
  }
  return renderScreen(JobIds, { integrations });
}

test('loads every page without oldestTime', async () => {
  await renderJobIds();

  expect(await screen.findByText('march,february,january')).toBeOnTheScreen();
});

test('stops at the first job that precedes oldestTime', async () => {
  const { httpClient } = await renderJobIds('2020-02-15T00:00:00Z');

  await advanceTime(100);

  expect(screen.getByText('march')).toBeOnTheScreen();
  expect(httpClient.getRequests('GET /gen')).toHaveLength(2);
});
