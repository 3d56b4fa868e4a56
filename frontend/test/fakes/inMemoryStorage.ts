import type { KeyValueStorage } from '@/integrations/keyValueStorage';
import type { TokenStorage } from '@/integrations/tokenStorage';

export function createInMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createInMemoryTokenStorage(): TokenStorage {
  const storage = createInMemoryKeyValueStorage();
  return {
    readToken: () => storage.getItem('accessToken'),
    writeToken: (accessToken) => storage.setItem('accessToken', accessToken),
    deleteToken: () => storage.removeItem('accessToken'),
  };
}
