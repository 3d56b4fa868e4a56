import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildNotification } from '@test/factories/notifications';
import { buildPage } from '@test/factories/pages';
import { buildUserSummary } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { NotificationsScreen } from './NotificationsScreen';

const actor = buildUserSummary();

function renderNotifications(notifications) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /notifications', buildPage(notifications));
  integrations.httpClient.stubResponse('GET /notifications/unread', { unreadCount: notifications.length });
  return renderScreen(NotificationsScreen, { integrations });
}

const listSectionTitles = () => screen.queryAllByText(/^(New|Earlier)$/).map((element) => element.props.children);

test('shows the empty state', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('All quiet for now')).toBeOnTheScreen();
});

test.each([
  ['Mira sent you a message', '/oc/id/chat', { kind: 'proactive_message' }],
  ['Rue replied to your card', '/posts/id', { kind: 'comment', subject: 'card', actor }],
  ['Rue followed you', '/users/id', { kind: 'follow', actor }],
  ['Your images are ready', '/generations/id', { kind: 'gen_job_succeeded', subject: 'image' }],
  ["Your video didn't finish", '/generations/id', { kind: 'gen_job_failed', subject: 'video' }],
  ['You were removed from Lullaby', '/rooms/id', { kind: 'room_removal', subject: 'Lullaby' }],
])('"%s" opens %s', async (title, expectedPath, overrides) => {
  const { user, getPathname } = await renderNotifications([buildNotification({ targetId: 'id', ...overrides })]);

  await user.press(await screen.findByText(title));

  expect(getPathname()).toBe(expectedPath);
});

test('previews a proactive message without its markup', async () => {
  await renderNotifications([buildNotification({ previewText: '*waves* Hello' })]);

  expect(await screen.findByText('waves Hello')).toBeOnTheScreen();
});

test('marks the target of a pressed notification as read', async () => {
  const { user, httpClient } = await renderNotifications([buildNotification({ targetId: 'oc-1' })]);

  await user.press(await screen.findByText('Mira sent you a message'));

  expect(httpClient.getRequests('POST /notifications/read')).toMatchObject([{ body: { targetId: 'oc-1' } }]);
});

test('lists unread notifications before read ones', async () => {
  await renderNotifications([buildNotification({ id: 'read', isRead: true }), buildNotification({ id: 'unread' })]);

  expect(listSectionTitles()).toEqual(['New', 'Earlier']);
});

test('moves every notification to Earlier on Mark all read', async () => {
  const { user } = await renderNotifications([buildNotification()]);

  await user.press(screen.getByRole('button', { name: 'Mark all read' }));

  expect(listSectionTitles()).toEqual(['Earlier']);
});

test('restores the unread notifications when Mark all read fails', async () => {
  const { user, httpClient } = await renderNotifications([buildNotification()]);
  httpClient.stubError('POST /notifications/read', 503, 'service_unavailable');

  await user.press(screen.getByRole('button', { name: 'Mark all read' }));

  await screen.findByText(/having trouble/);
  await waitFor(() => expect(listSectionTitles()).toEqual(['New']));
});

test('adds the notification of a notify event once', async () => {
  const { realtimeClient } = await renderNotifications([]);
  const event = { notification: buildNotification(), unreadCount: 1 };

  await act(async () => realtimeClient.publishEvent('notify', event));
  await act(async () => realtimeClient.publishEvent('notify', event));

  expect(await screen.findAllByText('Mira sent you a message')).toHaveLength(1);
});

test('shows Following as soon as the user follows back', async () => {
  const { user } = await renderNotifications([buildNotification({ kind: 'follow', actor })]);

  await user.press(await screen.findByText('Follow'));

  expect(await screen.findByText('Following')).toBeOnTheScreen();
});
