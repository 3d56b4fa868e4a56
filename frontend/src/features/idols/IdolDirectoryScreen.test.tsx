import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildIdol } from '@test/factories/idols';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { IdolDirectoryScreen } from './IdolDirectoryScreen';

function renderDirectory(idols = [buildIdol(), buildIdol({ id: 'idol-yuna', name: 'Yuna', followerCount: 5 })]) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /idols', buildPage(idols));
  return renderScreen(IdolDirectoryScreen, { integrations });
}

test.each(['yu', ' YUNA ', 'Yuma', 'Yunna', 'Yuan', 'ｙｕｎａ'])('finds only Yuna for "%s"', async (searchText) => {
  const { user } = await renderDirectory();

  await user.paste(screen.getByLabelText('Search idols'), searchText);

  expect(screen.getByRole('link')).toHaveTextContent(/Yuna/);
});

test('restores the list when a search without matches is cleared', async () => {
  const { user } = await renderDirectory();
  await user.paste(screen.getByLabelText('Search idols'), 'zzzz');

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('shows the empty state when the server has no idols', async () => {
  await renderDirectory([]);

  expect(screen.getByText('No idols have debuted yet')).toBeOnTheScreen();
});

test('shows a follow and its count before the server responds', async () => {
  const { user } = await renderDirectory();

  await user.press(screen.getByRole('button', { name: 'Follow Aria' }));

  expect(await screen.findByRole('button', { name: 'Following Aria' })).toBeOnTheScreen();
  expect(screen.getByText('11 followers')).toBeOnTheScreen();
});

test('rolls back a follow that fails', async () => {
  const { httpClient, user } = await renderDirectory();
  httpClient.stubError('POST /idols/:id/follow', 503, 'service_unavailable');

  await user.press(screen.getByRole('button', { name: 'Follow Aria' }));

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow Aria' })).toBeOnTheScreen();
  expect(screen.getByText('10 followers')).toBeOnTheScreen();
});
