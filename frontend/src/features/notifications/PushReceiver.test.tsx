import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { GenJobCard } from '@/components/genJobs/GenJobCard';
import { joinPhrases } from '@/i18n/joinPhrases';
import { preferencesChanged } from '@/store/preferences';
import { changeAppState } from '@test/appState';
import { buildGenJob } from '@test/factories/genJobs';
import { buildNotification } from '@test/factories/notifications';
import { renderScreen } from '@test/renderScreen';

import { PushReceiver } from './PushReceiver';

beforeEach(() => changeAppState('active'));

async function deliverPushAt(path, notification = buildNotification({ targetId: 'oc-1' })) {
  const context = await renderScreen(PushReceiver);
  await act(async () => router.push(path));
  await act(async () => context.pushService.deliverPush(notification));
  return context;
}

test('does not prompt for the permission at launch', async () => {
  const { pushService } = await renderScreen(PushReceiver);

  expect(pushService.promptCount).toBe(0);
});

test('registers the access token', async () => {
  const { pushService, store } = await renderScreen(PushReceiver);

  expect(pushService.registeredToken).toBe(store.getState().session.accessToken);
});

test('displays a push whose target is not open', async () => {
  const { pushService } = await deliverPushAt('/oc/oc-2/chat');

  expect(pushService.displayedMessages).toMatchObject([
    { title: 'Mira sent you a message', body: 'Did the audition go okay?' },
  ]);
});

test.each(['/oc/oc-1/chat', '/notifications'])('displays no push while %s is open', async (path) => {
  const { pushService } = await deliverPushAt(path);

  expect(pushService.displayedMessages).toEqual([]);
});

test('displays no push for a job whose card is on the open screen', async () => {
  const job = buildGenJob();
  const { pushService } = await renderScreen(() => (
    <>
      <GenJobCard job={job} />
      <PushReceiver />
    </>
  ));

  await act(async () => pushService.deliverPush(buildNotification({ kind: 'gen_job_succeeded', targetId: job.id })));

  expect(pushService.displayedMessages).toEqual([]);
});

test.each([
  ['/party', 1],
  ['/rooms/room-1', 0],
])('a removal from a room while %s is open displays %i pushes', async (path, expectedCount) => {
  const { pushService } = await deliverPushAt(path, buildNotification({ kind: 'room_removal', targetId: 'room-1' }));

  expect(pushService.displayedMessages).toHaveLength(expectedCount);
});

test('marks the notification of the open screen as read', async () => {
  const { httpClient } = await deliverPushAt('/oc/oc-1/chat');

  expect(httpClient.getRequests('POST /notifications/read')).toMatchObject([{ body: { targetId: 'oc-1' } }]);
});

test('displays a push for the open screen while the app is in the background', async () => {
  changeAppState('background');

  const { pushService } = await deliverPushAt('/oc/oc-1/chat');

  expect(pushService.displayedMessages).toHaveLength(1);
});

test('opens the target of a tapped push', async () => {
  const { pushService, getPathname } = await deliverPushAt('/settings');

  await act(async () => pushService.openPush(pushService.displayedMessages[0]));

  expect(getPathname()).toBe('/oc/oc-1/chat');
});

test('translates a push into the chosen language', async () => {
  const { pushService, store } = await renderScreen(PushReceiver);
  await act(async () => store.dispatch(preferencesChanged({ language: 'ja' })));

  await act(async () => pushService.deliverPush(buildNotification()));

  expect(pushService.displayedMessages[0].title).toBe(`Mira${joinPhrases('から', 'メッセージ')}`);
});
