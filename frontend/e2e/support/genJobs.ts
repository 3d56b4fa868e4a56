import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Starts a job through the API. */
export function submitGenJob(account: Account, fields: object = {}) {
  return account.api.post('/gen', {
    data: { clientRequestId: randomUUID(), kind: 'image', prompt: 'On stage', style: 'anime', ...fields },
  });
}
