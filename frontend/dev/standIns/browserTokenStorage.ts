import type { TokenStorage } from '@/integrations/tokenStorage';

const STORAGE_KEY = 'accessToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async (accessToken) => localStorage.setItem(STORAGE_KEY, accessToken),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
};
