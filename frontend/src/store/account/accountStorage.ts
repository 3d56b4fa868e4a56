import type { KeyValueStorage } from '@/integrations/keyValueStorage';

/** The part of the device's storage that belongs to one account. */
export interface AccountStorage extends KeyValueStorage {
  /** Removes every key, and discards later writes, which unmounting screens and pending timers may still make. */
  eraseAll(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `account:${userId}:`;
  let isErased = false;

  const accountStorage: AccountStorage = {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await storage.setItem(prefix + key, value);
    },
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async eraseAll() {
      isErased = true;
      const keys = await accountStorage.getAllKeys();
      await Promise.all(keys.map(accountStorage.removeItem));
    },
  };
  return accountStorage;
}
