import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { createAccount, openApp, type Account } from './accounts';
import { createOc } from './ocs';

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');

/** Opens the empty chat of a new account with Mira. */
export async function openNewChat(page: Page) {
  const account = await createAccount();
  const ocId = await createOc(account);
  await openApp(page, account, '/characters');
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await page.getByText('Say hello to Mira').waitFor();
  return { account, ocId };
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message Mira' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Returns the newest page of stored messages, oldest first. */
export async function listStoredMessages(account: Account, ocId: string) {
  const response = await account.api.get(`/oc/${ocId}/messages`);
  return (await response.json()).items.reverse();
}

export async function runScheduler(time: Date) {
  const commandArguments = ['-m', 'dev.run_scheduler', time.toISOString()];
  await promisify(execFile)('.venv/bin/python', commandArguments, { cwd: BACKEND_DIRECTORY });
}
