import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const storage = require('@test/fakes/inMemoryStorage').createInMemoryKeyValueStorage();
  return { getItemAsync: storage.getItem, setItemAsync: storage.setItem, deleteItemAsync: storage.removeItem };
});

test('reads the token that it wrote', async () => {
  await secureTokenStorage.writeToken('token');

  expect(await secureTokenStorage.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
  await secureTokenStorage.writeToken('token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});
