import { expect, test, type Page } from '@playwright/test';

import { createAccount, openApp, type Account } from './support/accounts';
import { uploadArtwork } from './support/artwork';
import { API_URL } from './support/environment';
import { createOc } from './support/ocs';

/** Creates a fan who follows an artist with one fan art post. */
async function createFollowedPost() {
  const [fan, artist] = await Promise.all([createAccount(), createAccount('Robin')]);
  const mediaId = await uploadArtwork(artist, 'fan-art/aria-1.webp');
  const data = { clientRequestId: crypto.randomUUID(), mediaIds: [mediaId], caption: `Sketch ${artist.handle}` };
  const post = await (await artist.api.post('/posts', { data })).json();
  await fan.api.post(`/users/${artist.id}/follow`);
  return { fan, artist, post };
}

async function fetchFollowerCount(account: Account, idolName: string): Promise<number> {
  const { items } = await (await account.api.get('/idols')).json();
  return items.find(({ name }: { name: string }) => name === idolName).followerCount;
}

function getPostLink(page: Page, caption: string) {
  return page.getByRole('link', { name: caption });
}

test('acceptance check 1: a new account sees the empty state with a link to the Idol Directory', async ({ page }) => {
  await openApp(page, await createAccount());
  await expect(page.getByText('Follow idols or creators to fill your feed')).toBeVisible();

  await page.getByRole('button', { name: 'Browse idols' }).click();

  await expect(page.getByRole('button', { name: 'Follow Aria' })).toBeVisible();
});

test('acceptance check 2: following an idol raises its count and fills the Following tab', async ({ page }) => {
  const account = await createAccount();
  const followerCount = await fetchFollowerCount(account, 'Haru');
  await openApp(page, account);
  await page.getByRole('button', { name: 'Browse idols' }).click();

  await page.getByRole('button', { name: 'Follow Haru' }).click();

  await expect(page.getByRole('button', { name: 'Following Haru' })).toBeVisible();
  await expect(page.getByText(`${followerCount + 1} followers`)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPostLink(page, 'latte art')).toBeVisible();
  expect(await fetchFollowerCount(account, 'Haru')).toBe(followerCount + 1);
});

test('a like and a comment survive a restart', async ({ page }) => {
  const { fan, post } = await createFollowedPost();
  await openApp(page, fan);
  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await getPostLink(page, post.caption).click();
  await page.getByPlaceholder('Add a comment').fill('Lovely colours');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByPlaceholder('Add a comment')).toBeEmpty();

  await page.reload();

  await expect(page.getByText('Lovely colours')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
});

test('a removed post is no longer available and leaves the feed', async ({ page }) => {
  const { fan, artist, post } = await createFollowedPost();
  await openApp(page, fan);
  await expect(getPostLink(page, post.caption)).toBeVisible();
  await artist.api.delete(`/posts/${post.id}`);

  await getPostLink(page, post.caption).click();

  await expect(page.getByText('This post is no longer available')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('Follow idols or creators to fill your feed')).toBeVisible();
});

test('the comment button of a card opens the post at its comments', async ({ page }) => {
  const { fan, artist, post } = await createFollowedPost();
  const comment = { clientRequestId: crypto.randomUUID(), body: 'Thanks for looking' };
  await artist.api.post(`/posts/${post.id}/comments`, { data: comment });
  await page.setViewportSize({ width: 390, height: 600 });
  await openApp(page, fan);

  await page.getByRole('button', { name: '1 comment' }).click();

  await expect(page.getByText(comment.body)).toBeInViewport();
});

test('a deleted post leaves the profile of its author', async ({ page }) => {
  const { artist, post } = await createFollowedPost();
  await openApp(page, artist, '/profile');
  await page.getByRole('button', { name: post.caption }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this post?')).toBeVisible();

  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(page.getByText('Nothing published yet')).toBeVisible();
});

test('blocking the author of a post removes it from the feed', async ({ page }) => {
  const { fan, artist } = await createFollowedPost();
  await openApp(page, fan);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: `Block @${artist.handle}` }).click();

  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('Follow idols or creators to fill your feed')).toBeVisible();
});

test('a post is reported from its menu', async ({ page }) => {
  const { fan, post } = await createFollowedPost();
  await openApp(page, fan, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByText('Spam or a scam').click();

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});

test("another user saves the picture of a published OC's post", async ({ page }) => {
  const [fan, creator] = await Promise.all([createAccount(), createAccount('Robin')]);
  const mainMediaId = await uploadArtwork(creator, 'characters/mira-space.webp');
  await createOc(creator, { mainMediaId, visibility: 'public' });
  await openApp(page, fan, `/users/${creator.id}`);
  await page.getByRole('button', { name: 'Mira, by Robin' }).click();
  await page.getByRole('button', { name: 'Character Mira' }).click();
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save to device' }).click();

  expect((await downloadPromise).suggestedFilename()).toContain(mainMediaId);
});

test('a post of the cached feed opens while the server is unreachable', async ({ page }) => {
  const { fan, post } = await createFollowedPost();
  await openApp(page, fan);
  await expect(getPostLink(page, post.caption)).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await getPostLink(page, post.caption).click();

  await expect(page.getByText("You're offline. Reconnect to comment.")).toBeVisible();
  await expect(page.getByText(post.caption).filter({ visible: true })).toBeVisible();
});

test('the Following tab keeps its scroll position across a swipe to Discover', async ({ page }) => {
  const { fan, post } = await createFollowedPost();
  await page.setViewportSize({ width: 390, height: 480 });
  await openApp(page, fan);
  await getPostLink(page, post.caption).scrollIntoViewIfNeeded();

  await page.mouse.move(340, 250);
  await page.mouse.down();
  await page.mouse.move(40, 250, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Following' }).click();

  await expect(getPostLink(page, post.caption)).toBeInViewport();
});
