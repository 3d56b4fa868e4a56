import { expect, test } from '@playwright/test';
import { addDays, addHours } from 'date-fns';

import { createAccount, openApp } from './support/accounts';
import { listStoredMessages, runScheduler } from './support/ocChat';
import { createOc } from './support/ocs';

// Afternoon in this time zone is within quiet hours in UTC, so the scheduler skips the accounts of other tests.
const TIME_ZONE = 'Pacific/Honolulu';
const AFTERNOON = new Date(`${addDays(new Date(), 1).toISOString().slice(0, 10)}T15:00:00-10:00`);

test.use({ timezoneId: TIME_ZONE });

async function createProactiveOc() {
  const account = await createAccount();
  await account.api.patch('/me', { data: { timeZone: TIME_ZONE } });
  return { account, ocId: await createOc(account, { proactiveEnabled: true }) };
}

test('acceptance check 4: an idle OC sends one message with the away label and a push', async ({ page }) => {
  const { account, ocId } = await createProactiveOc();
  const tabBadge = page.getByRole('tab', { name: 'Characters' }).getByLabel('1 unread');
  await openApp(page, account, '/characters');
  await expect(page.getByText('Say hello to start your first chat')).toBeVisible();

  await Promise.all([
    runScheduler(AFTERNOON),
    tabBadge.waitFor().then(() => page.getByRole('link', { name: 'Mira sent you a message' }).click()),
  ]);

  await expect(page.getByTestId('message-list').getByText('while you were away')).toBeVisible();
  await expect
    .poll(() => listStoredMessages(account, ocId))
    .toMatchObject([{ proactive: true, readAt: expect.any(String) }]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Characters' })).toBeVisible();
  await expect(tabBadge).toBeHidden();
});

test('acceptance check 5: no second message arrives two hours after a proactive one', async ({ page }) => {
  const { account, ocId } = await createProactiveOc();
  await runScheduler(AFTERNOON);

  await runScheduler(addHours(AFTERNOON, 2));

  await openApp(page, account, `/oc/${ocId}/chat`);
  await expect(page.getByText('while you were away')).toHaveCount(1);
  expect(await listStoredMessages(account, ocId)).toHaveLength(1);
});
