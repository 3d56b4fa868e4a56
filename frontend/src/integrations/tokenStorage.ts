import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'accessToken';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(accessToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(STORAGE_KEY),
  writeToken: (accessToken) => SecureStore.setItemAsync(STORAGE_KEY, accessToken),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
