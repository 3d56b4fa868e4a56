import type { Account } from './accounts';

/** Creates an OC through the API and returns its id. */
export async function createOc(account: Account, fields: object = {}): Promise<string> {
  const response = await account.api.post('/oc', { data: { name: 'Mira', ...fields } });
  return (await response.json()).id;
}
