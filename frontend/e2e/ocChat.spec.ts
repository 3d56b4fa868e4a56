import { expect, test, type Page, type Route } from '@playwright/test';

import { authenticateAccount, createAccount, openApp } from './support/accounts';
import { uploadArtwork } from './support/artwork';
import { API_URL } from './support/environment';
import { listStoredMessages, openNewChat, sendMessage } from './support/ocChat';
import { createOc } from './support/ocs';
import { waitUntilPersisted } from './support/storage';

const STREAMING_CURSOR = '●';

function getBubble(page: Page, body: string) {
  return page.getByTestId('message-list').getByText(body.replaceAll('*', ''), { exact: true });
}

async function scrollToTop(page: Page) {
  const list = page.getByTestId('message-list');
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    expect(await list.evaluate((element) => element.scrollTop)).toBe(0);
  }).toPass();
}

test('a reply streams in and is stored', async ({ page }) => {
  const { account, ocId } = await openNewChat(page);

  await sendMessage(page, 'Tell me about yourself');

  await expect(page.getByText(STREAMING_CURSOR)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeInViewport();
  const [, reply] = await listStoredMessages(account, ocId);
  await expect(getBubble(page, reply.body)).toBeVisible();
});

test('a refusal stores nothing and returns the text to the composer', async ({ page }) => {
  const { account, ocId } = await openNewChat(page);

  await sendMessage(page, 'Say something nsfw');

  await expect(page.getByText("This character can't reply to that")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message Mira' })).toHaveValue('Say something nsfw');
  expect(await listStoredMessages(account, ocId)).toEqual([]);
});

test('Regenerate keeps the earlier version of a reply', async ({ page }) => {
  const { account, ocId } = await openNewChat(page);
  await sendMessage(page, 'Hello');

  await page.getByRole('button', { name: 'Regenerate' }).click();
  await page.getByRole('button', { name: 'Previous version' }).click();

  await expect(page.getByText('1/2')).toBeVisible();
  const [, reply] = await listStoredMessages(account, ocId);
  expect(reply.selectedVersionIndex).toBe(0);
  await expect(getBubble(page, reply.versions[0])).toBeVisible();
});

test('a reply that finishes after the user leaves is unread in the Characters tab', async ({ page }) => {
  await openNewChat(page);
  await page.route(`${API_URL}/oc/*/messages`, async (route) => {
    await page.getByRole('heading', { name: 'Characters' }).waitFor();
    await route.continue();
  });
  await sendMessage(page, 'Hello');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Characters' }).getByLabel('1 unread')).toBeVisible();
});

test('acceptance check 11: an offline message is pending and sends on reconnection', async ({ page, context }) => {
  const { account, ocId } = await openNewChat(page);
  await context.setOffline(true);

  await sendMessage(page, 'Are you there?');
  await expect(page.getByText('Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeVisible();
  await expect(page.getByText('Pending')).toBeHidden();
  expect(await listStoredMessages(account, ocId)).toMatchObject([{ body: 'Are you there?' }, { sender: 'oc' }]);
});

test('a cold start without the server shows the cached chat and its pending message', async ({ page }) => {
  await openNewChat(page);
  await sendMessage(page, 'Hello');
  await page.getByRole('button', { name: 'Regenerate' }).waitFor();
  await waitUntilPersisted(page, { body: 'Hello' });
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await sendMessage(page, 'Are you there?');
  await waitUntilPersisted(page, { body: 'Are you there?' });

  await page.reload();

  await expect(page.getByRole('alert').getByText('Offline', { exact: true })).toBeVisible();
  await expect(getBubble(page, 'Hello')).toBeVisible();
  await expect(page.getByText('Pending')).toBeVisible();
});

test('a reply that arrives while the list is scrolled up moves nothing', async ({ page }) => {
  const longBody = Array.from({ length: 60 }, (_, index) => `Line ${index}`).join('\n');
  await openNewChat(page);
  const sendRoute = new Promise<Route>(
    (resolve) =>
      void page.route(`${API_URL}/oc/*/messages`, (route) =>
        route.request().method() === 'POST' ? resolve(route) : route.continue(),
      ),
  );
  await sendMessage(page, longBody);
  await expect(page.getByRole('status', { name: 'Typing' })).toBeInViewport();
  await scrollToTop(page);
  const expectedBox = await getBubble(page, longBody).boundingBox();

  await (await sendRoute).continue();

  await expect(page.getByRole('button', { name: 'Jump to latest' }).getByText('1')).toBeVisible();
  expect(await getBubble(page, longBody).boundingBox()).toEqual(expectedBox);
});

test('the greeting stays visible above the starter prompts on a small phone', async ({ page }) => {
  const account = await createAccount();
  const mainMediaId = await uploadArtwork(account, 'characters/mira-stage.webp');
  const ocId = await createOc(account, { mainMediaId, greeting: 'You found my rooftop!' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, account, `/oc/${ocId}/chat`);
  await expect(page.getByRole('button', { name: /Tell me about yourself/ })).toBeInViewport();

  // force prevents Playwright from scrolling, which would reveal a faded row.
  await getBubble(page, 'You found my rooftop!').click({ delay: 1000, force: true });

  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
});

test.describe('a chat of more than one page', () => {
  async function openSeededChat(page: Page) {
    const account = await authenticateAccount('creator@example.com');
    const { items: ocs } = await (await account.api.get('/oc')).json();
    const ocId = ocs.find(({ name }) => name === 'Mira').id;
    // Other tests expect the seeded message to stay unread.
    await page.route(`${API_URL}/oc/*/messages/read`, (route) => route.fulfill({ status: 204 }));
    await openApp(page, account, `/oc/${ocId}/chat`);
    await expect(page.getByRole('button', { name: 'Regenerate' })).toBeInViewport();
    return listStoredMessages(account, ocId);
  }

  test('loading an older page moves nothing', async ({ page }) => {
    const olderPageRoute = new Promise<Route>((resolve) => void page.route(/messages\?cursor=/, resolve));
    const [oldestMessage] = await openSeededChat(page);
    const bubble = getBubble(page, oldestMessage.body);
    await scrollToTop(page);
    const expectedBox = await bubble.boundingBox();

    await (await olderPageRoute).continue();

    await expect(page.getByTestId('message-list').getByRole('progressbar')).toBeHidden();
    await expect(page.getByTestId('message-list')).not.toHaveJSProperty('scrollTop', 0);
    await expect.poll(() => bubble.boundingBox()).toEqual(expectedBox);
  });

  test('Show history makes the faded messages pressable', async ({ page }) => {
    await openSeededChat(page);

    await page.getByRole('button', { name: 'Show history' }).click();
    await getBubble(page, 'Mochi is walking me there').hover();
    await page.mouse.down();

    await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  });

  test('Jump to latest returns to the end', async ({ page }) => {
    await openSeededChat(page);
    await scrollToTop(page);

    await page.getByRole('button', { name: 'Jump to latest' }).click();

    await expect(page.getByRole('button', { name: 'Regenerate' })).toBeInViewport();
  });
});
