import { act, screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildNotification } from '@test/factories/notifications';
import { renderScreen } from '@test/renderScreen';

import { NotificationBell } from './NotificationBell';

test('updates its badge on a notify event', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /notifications/unread', { unreadCount: 2 });
  const { realtimeClient } = await renderScreen(NotificationBell, { integrations });

  await act(async () => realtimeClient.publishEvent('notify', { notification: buildNotification(), unreadCount: 3 }));

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test('opens Notifications', async () => {
  const { user, getPathname } = await renderScreen(NotificationBell);

  await user.press(screen.getByRole('button', { name: 'Notifications' }));

  expect(getPathname()).toBe('/notifications');
});
