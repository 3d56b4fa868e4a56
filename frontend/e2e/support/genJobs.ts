import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Account } from './accounts';

// The keywords are defined in backend/dev/stand_ins/model_call_simulation.py.
/** Its job stays active until the server's job timeout, which exceeds the timeout of a test. */
export const HANGING_PROMPT = 'On stage #hang';
export const FAILING_PROMPT = 'On stage #error';

/** Starts a job through the API and returns its id. */
export async function submitGenJob(account: Account, fields: object = {}): Promise<string> {
  const response = await account.api.post('/gen', {
    data: { clientRequestId: randomUUID(), kind: 'image', prompt: 'On stage', style: 'anime', ...fields },
  });
  return (await response.json()).id;
}

/** Starts a job through the API and waits until it has succeeded. */
export async function completeGenJob(account: Account, fields: object = {}): Promise<void> {
  const jobId = await submitGenJob(account, fields);
  await expect(async () => {
    const response = await account.api.get(`/gen/${jobId}`);
    expect(await response.json()).toMatchObject({ status: 'succeeded' });
  }).toPass();
}
