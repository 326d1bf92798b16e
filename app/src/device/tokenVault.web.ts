import type { TokenVault } from './types';

const TOKENS_KEY = 'tokens.v1';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(TOKENS_KEY),
  write: async value => localStorage.setItem(TOKENS_KEY, value),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
