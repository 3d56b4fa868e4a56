import { expect, test } from '@playwright/test';

import { createAccount, openApp } from './support/accounts';
import { waitForSocketConnection } from './support/sockets';

test("a new follower updates the bell, and the notification opens the follower's profile", async ({ page }) => {
  const [account, follower] = await Promise.all([createAccount(), createAccount('Alex')]);
  await openApp(page, account);
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await follower.api.post(`/users/${account.id}/follow`);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Alex followed you' }).click();

  await expect(page.getByText(`@${follower.handle}`).first()).toBeVisible();
});

test('the notification of a deleted job says that it is gone', async ({ page }) => {
  const account = await createAccount();
  const data = { clientRequestId: crypto.randomUUID(), kind: 'image', prompt: 'A rooftop', style: 'anime' };
  const job = await (await account.api.post('/gen', { data })).json();
  await openApp(page, account, '/notifications');
  const notification = page.getByRole('button', { name: 'Your images are ready' });
  await expect(notification).toBeVisible();

  await account.api.delete(`/gen/${job.id}`);
  await notification.click();

  await expect(page.getByText('This generation is gone')).toBeVisible();
});

test('a new comment appears on the open post of its recipient', async ({ page }) => {
  const [account, commenter] = await Promise.all([createAccount(), createAccount('Alex')]);
  await account.api.post('/oc', { data: { name: 'Vesper', visibility: 'public' } });
  const [post] = (await (await account.api.get(`/users/${account.id}/posts`)).json()).items;
  await Promise.all([waitForSocketConnection(page), openApp(page, account, `/posts/${post.id}`)]);
  await expect(page.getByText('No comments yet')).toBeVisible();

  const data = { clientRequestId: crypto.randomUUID(), body: 'Love her design' };
  await commenter.api.post(`/posts/${post.id}/comments`, { data });

  await expect(page.getByText('Love her design')).toBeVisible();
});

test('a new follower is counted on the open Profile tab', async ({ page }) => {
  const [account, follower] = await Promise.all([createAccount(), createAccount('Alex')]);
  await Promise.all([waitForSocketConnection(page), openApp(page, account, '/profile')]);
  await expect(page.getByText(/^0\s*Followers$/)).toBeVisible();

  await follower.api.post(`/users/${account.id}/follow`);

  await expect(page.getByText(/^1\s*Follower$/)).toBeVisible();
});

test('the title is centered in a header with an action', async ({ page }) => {
  await openApp(page, await createAccount(), '/notifications');

  const titleBox = (await page.getByRole('heading', { name: 'Notifications' }).boundingBox())!;

  expect(titleBox.x + titleBox.width / 2).toBeCloseTo(page.viewportSize()!.width / 2, 0);
});
