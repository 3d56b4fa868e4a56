import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildCard } from '@test/factories/cards';
import { buildMedia } from '@test/factories/media';
import { buildPage } from '@test/factories/pages';
import { buildQueuedReport } from '@test/factories/reports';
import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { ReportQueueScreen } from './ReportQueueScreen';

/** The first request lists `report`; later requests find the queue empty. */
async function renderQueue(report = buildQueuedReport()) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /reports', buildPage([report]));
  const context = await renderScreen(ReportQueueScreen, { integrations, currentUser: buildMe({ role: 'moderator' }) });
  integrations.httpClient.stubResponse('GET /reports', buildPage());
  return context;
}

test('redirects a user without the moderator role to Home', async () => {
  const { getPathname } = await renderScreen(ReportQueueScreen);

  expect(getPathname()).toBe('/');
});

test.each([
  ['post', { caption: 'Snapshot text', postKind: 'fan_art' }],
  ['comment', { body: 'Snapshot text' }],
  ['user', { title: 'Snapshot text', handle: 'rue' }],
  ['oc', { title: 'Mira', tags: ['Snapshot text'] }],
  ['room', { title: 'Snapshot text', roomCover: 'space' }],
  ['room_message', { title: 'Mira', body: 'Snapshot text' }],
  ['oc_message', { body: 'Snapshot text' }],
  ['gen_result', { body: 'Snapshot text' }],
])('previews a reported %s', async (targetType, snapshot) => {
  await renderQueue(buildQueuedReport({ targetType }, snapshot));

  expect(await screen.findByText('Snapshot text')).toBeOnTheScreen();
});

test('shows the action in a reported reply without its asterisks', async () => {
  await renderQueue(buildQueuedReport({ targetType: 'oc_message' }, { body: '*waves* Hello' }));

  expect(await screen.findByText('waves Hello')).toBeOnTheScreen();
});

test('draws a reported card', async () => {
  await renderQueue(
    buildQueuedReport({ targetType: 'post', media: [buildMedia()] }, { postKind: 'card', card: buildCard() }),
  );

  expect(await screen.findByLabelText(/^Holo card/)).toBeOnTheScreen();
});

test('shows the end of a long story on Show all', async () => {
  const { user } = await renderQueue(buildQueuedReport({}, { body: `${'She left. '.repeat(50)}\nThe end` }));
  expect(screen.queryByText('The end')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Show all' }));

  expect(screen.getByText('The end')).toBeOnTheScreen();
});

test('removes a dismissed report', async () => {
  const { user, httpClient } = await renderQueue();
  httpClient.stubResponse('POST /reports/report-1/dismiss');

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('hides a target after a confirmation', async () => {
  const { user, httpClient } = await renderQueue();
  httpClient.stubResponse('POST /reports/report-1/hide');

  await user.press(screen.getByRole('button', { name: 'Hide' }));
  await user.press(await screen.findByRole('button', { name: 'Hide for everyone' }));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('names the suspension before it hides a user', async () => {
  const { user } = await renderQueue(buildQueuedReport({ targetType: 'user' }, { title: 'Rue' }));

  await user.press(screen.getByRole('button', { name: 'Hide and suspend' }));

  expect(await screen.findByText('Suspend this account?')).toBeOnTheScreen();
});

test('removes a report that another moderator closed', async () => {
  const { user, httpClient } = await renderQueue();
  httpClient.stubError('POST /reports/:id/dismiss', 404, 'not_found');

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});
