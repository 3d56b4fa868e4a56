import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { api } from '@/services/api';
import { CURSOR_PAGINATION } from '@/services/pagination';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { PaginatedList } from './PaginatedList';

const { useListRowsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listRows: build.infiniteQuery({
      query: ({ pageParam }) => ({ path: `/rows/${pageParam ?? 'first'}` }),
      infiniteQueryOptions: CURSOR_PAGINATION,
    }),
  }),
});

function RowList({ onRefresh }) {
  return (
    <PaginatedList
      query={useListRowsInfiniteQuery(undefined)}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={<Text>No rows</Text>}
      onRefresh={onRefresh}
    />
  );
}

function renderRowList(arrangeResponses = (_httpClient) => {}, onRefresh?: () => void) {
  const integrations = createFakeIntegrations();
  arrangeResponses(integrations.httpClient);
  return renderScreen(() => <RowList onRefresh={onRefresh} />, { integrations });
}

test('shows a skeleton while the first page loads', async () => {
  await renderRowList();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows emptyState for an empty first page', async () => {
  await renderRowList((httpClient) => httpClient.stubResponse('GET /rows/first', buildPage()));

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  const { httpClient, user } = await renderRowList((httpClient) =>
    httpClient.stubError('GET /rows/first', 503, 'service_unavailable'),
  );
  httpClient.stubResponse('GET /rows/first', buildPage([{ id: 'row-1' }]));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('row-1')).toBeOnTheScreen();
});

test('Retry also calls onRefresh', async () => {
  const onRefresh = jest.fn();
  const { user } = await renderRowList(
    (httpClient) => httpClient.stubError('GET /rows/first', 503, 'service_unavailable'),
    onRefresh,
  );

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('loads the next page when the end of the list is visible', async () => {
  await renderRowList((httpClient) => {
    httpClient.stubResponse('GET /rows/first', buildPage([{ id: 'row-1' }], 'second'));
    httpClient.stubResponse('GET /rows/second', buildPage([{ id: 'row-2' }]));
  });

  expect(await screen.findByText('row-2')).toBeOnTheScreen();
});
