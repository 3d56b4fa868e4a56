import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { authenticateAccount, createAccount, openApp, type Account } from './support/accounts';

/** Publishes an OC of `author`, and returns its post with a comment by `commenter`. */
async function createCommentedPost(author: Account, commenter: Account) {
  await author.api.post('/oc', { data: { name: 'Vesper', visibility: 'public' } });
  const [post] = (await (await author.api.get(`/users/${author.id}/posts`)).json()).items;
  const commentBody = `Free tickets ${randomUUID()}`;
  await commenter.api.post(`/posts/${post.id}/comments`, {
    data: { clientRequestId: randomUUID(), body: commentBody },
  });
  return { postPath: `/posts/${post.id}`, commentBody };
}

async function openReport(page, text: string) {
  await openApp(page, await authenticateAccount('moderator@example.com'), '/report-queue');
  return page.getByRole('listitem').filter({ hasText: text });
}

test('a reported comment is gone after a moderator hides it', async ({ page, browser }) => {
  const [reporter, commenter] = await Promise.all([createAccount(), createAccount('Alex')]);
  const { postPath, commentBody } = await createCommentedPost(reporter, commenter);
  const moderatorPage = await browser.newPage();

  await openApp(page, reporter, postPath);
  await page.getByRole('button', { name: "Options for Alex's comment" }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('button', { name: 'Spam or a scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const report = await openReport(moderatorPage, commentBody);
  await report.getByRole('button', { name: 'Hide' }).click();
  await moderatorPage.getByRole('button', { name: 'Hide for everyone' }).click();
  await expect(report).toBeHidden();
  await moderatorPage.close();

  await page.reload();
  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('hiding a reported user suspends the account in its open app', async ({ page, browser }) => {
  const [reporter, reportedAccount] = await Promise.all([createAccount(), createAccount('Alex')]);
  await reporter.api.post('/reports', { data: { targetType: 'user', targetId: reportedAccount.id, reason: 'Spam' } });
  await openApp(page, reportedAccount);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const moderatorPage = await browser.newPage();

  const report = await openReport(moderatorPage, reportedAccount.handle);
  await report.getByRole('button', { name: 'Hide and suspend' }).click();
  await moderatorPage.getByRole('button', { name: 'Suspend account' }).click();

  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await moderatorPage.close();
});

test('blocking from a comment removes the comment from the open post', async ({ page }) => {
  const [account, commenter] = await Promise.all([createAccount(), createAccount('Alex')]);
  const { postPath } = await createCommentedPost(account, commenter);
  await openApp(page, account, postPath);

  await page.getByRole('button', { name: "Options for Alex's comment" }).click();
  await page.getByRole('button', { name: `Block @${commenter.handle}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('unblocking in Settings restores the comments of the user', async ({ page }) => {
  const [account, commenter] = await Promise.all([createAccount(), createAccount('Alex')]);
  const { postPath, commentBody } = await createCommentedPost(account, commenter);
  await account.api.post(`/users/${commenter.id}/block`);
  await openApp(page, account, '/settings');

  await page.getByRole('button', { name: 'Blocked users 1' }).click();
  await page.getByRole('button', { name: `Unblock @${commenter.handle}` }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();

  await page.goto(postPath);
  await expect(page.getByText(commentBody)).toBeVisible();
});
