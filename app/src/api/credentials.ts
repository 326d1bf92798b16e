import type { Tokens } from '@running-club/core';

import { tokenVault } from '@/device/tokenVault';

interface VaultRecord extends Tokens {
  version: 1;
  userId: string;
}

/** One object per sign-in, so a call can tell that it outlived its own. */
export interface SignIn {
  readonly userId: string;
  tokens: Tokens;
  /** Aborts its calls when it ends, so that none holds up the next account. */
  readonly calls: AbortController;
  renewal?: Promise<void>;
  /** When the refresh that brought `tokens` was sent, by the phone's clock. */
  renewedAt?: number;
}

let current: SignIn | null = null;

const signInOf = (userId: string, tokens: Tokens): SignIn => ({
  userId,
  tokens,
  calls: new AbortController(),
});

async function readVault(): Promise<SignIn | null> {
  const stored = await tokenVault.read();
  if (!stored) {
    return null;
  }
  const { userId, accessToken, refreshToken }: VaultRecord = JSON.parse(stored);
  return signInOf(userId, { accessToken, refreshToken });
}

function writeVault({ userId, tokens }: SignIn) {
  const record: VaultRecord = { version: 1, userId, ...tokens };
  return tokenVault.write(JSON.stringify(record));
}

export const credentials = {
  current: () => current,

  async restore() {
    current = await readVault();
  },

  async begin(userId: string, tokens: Tokens) {
    current = signInOf(userId, tokens);
    await writeVault(current);
  },

  /** Another browser tab may have rotated the token since we read it. */
  async newestRefreshToken(signIn: SignIn) {
    const stored = await readVault().catch(() => null);
    return (stored?.userId === signIn.userId ? stored : signIn).tokens
      .refreshToken;
  },

  async rotate(signIn: SignIn, tokens: Tokens) {
    signIn.tokens = tokens;
    if (signIn === current) {
      await writeVault(signIn);
    }
  },

  async end() {
    current?.calls.abort();
    current = null;
    await tokenVault.clear();
  },
};
