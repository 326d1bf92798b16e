import EncryptedStorage from 'react-native-encrypted-storage';

import { reportCrash } from './crashReports';
import { isInForeground, nextForeground } from './foreground';
import { createQueue } from './queue';
import { storage } from './storage';
import type { TokenVault } from './types';

const TOKENS_KEY = 'tokens.v1';
/** The iOS keychain outlives an uninstall. This mark, in ordinary storage, does not. */
const SIGNED_IN_KEY = 'tokens.v1.present';
/** The keychain's errSecInteractionNotAllowed. */
const PHONE_LOCKED = '-25308';

const inTurn = createQueue();
/** The only copy on a phone that cannot encrypt. Undefined until written. */
let inMemory: string | null | undefined;

async function readStored(): Promise<string | null> {
  try {
    const value = await EncryptedStorage.getItem(TOKENS_KEY);
    return (await storage.get(SIGNED_IN_KEY)) ? (value ?? null) : null;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === PHONE_LOCKED && !isInForeground()) {
      // Answering "no tokens" would sign the runner out, so wait for them.
      await nextForeground();
      return readStored();
    }
    reportCrash(error);
    return null;
  }
}

export const tokenVault: TokenVault = {
  read: async () => (inMemory === undefined ? readStored() : inMemory),

  write(value) {
    inMemory = value;
    return inTurn(async () => {
      await EncryptedStorage.setItem(TOKENS_KEY, value);
      await storage.set(SIGNED_IN_KEY, 'yes');
    }).catch(reportCrash);
  },

  clear() {
    inMemory = null;
    return inTurn(async () => {
      // Either removal is enough to keep the next start signed out.
      await Promise.allSettled([
        storage.remove([SIGNED_IN_KEY]),
        EncryptedStorage.removeItem(TOKENS_KEY),
      ]);
    });
  },
};
