import {
  DAY_MS,
  MINUTE_MS,
  type Tokens as TokenPair,
} from '@running-club/core';
import { createSigner, createVerifier } from 'fast-jwt';
import type { ExpressionBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';

import type { Clock } from '../clock';
import type { Db, Tables } from '../db/schema';
import type { Work } from '../db/transact';
import { hashSecret, randomSecret, sign } from './secrets';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const IDLE_SIGN_IN_MS = 180 * DAY_MS;

interface Claims {
  /** The sign-in's id. */
  sid: string;
  exp: number;
}

const holdsToken =
  (refreshToken: string) => (eb: ExpressionBuilder<Tables, 'signIns'>) => {
    const hash = hashSecret(refreshToken);
    return eb('tokenHash', '=', hash).or('previousHash', '=', hash);
  };

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(key: string, clock: Clock) {
  const signJwt = createSigner<Claims>({
    key,
    algorithm: 'HS256',
    noTimestamp: true,
  });
  // Expiry is checked below, on the injected clock.
  const verifyJwt = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // A token comes many times, and checking its signature is a tenth of a request.
  const genuine = new LRUCache<string, Claims>({
    max: 5000,
    memoMethod: token => verifyJwt(token),
  });
  const successorKey = sign(key, 'refresh');

  function pair(sid: string, refreshToken: string): TokenPair {
    const exp = Math.floor((clock.now() + ACCESS_TOKEN_MS) / 1000);
    return { accessToken: signJwt({ sid, exp }), refreshToken };
  }

  return {
    /** The sign-in that a genuine, unexpired access token names. */
    signInIdOf(accessToken: string): string | undefined {
      try {
        const { sid, exp } = genuine.memo(accessToken);
        return clock.now() < exp * 1000 ? sid : undefined;
      } catch {
        return undefined;
      }
    },

    async startSignIn(db: Db, userId: string): Promise<TokenPair> {
      const id = randomUUID();
      const refreshToken = randomSecret();
      await db
        .insertInto('signIns')
        .values({
          id,
          userId,
          tokenHash: hashSecret(refreshToken),
          expiresAt: clock.now() + IDLE_SIGN_IN_MS,
        })
        .execute();
      return pair(id, refreshToken);
    },

    /**
     * A token's successor is derived from it, and the token works until that
     * successor is used. So a retry after a lost reply, however late, and a
     * concurrent refresh both get the same new token.
     */
    async refresh(
      db: Db,
      refreshToken: string,
    ): Promise<TokenPair | undefined> {
      const successor = sign(successorKey, refreshToken);
      const signIn = await db
        .updateTable('signIns')
        .set({
          previousHash: hashSecret(refreshToken),
          tokenHash: hashSecret(successor),
          expiresAt: clock.now() + IDLE_SIGN_IN_MS,
        })
        .where(holdsToken(refreshToken))
        .where('expiresAt', '>', clock.now())
        .returning('id')
        .executeTakeFirst();
      return signIn && pair(signIn.id, successor);
    },
  };
}

export async function endSignIn({ db, announce }: Work, refreshToken: string) {
  const signIn = await db
    .deleteFrom('signIns')
    .where(holdsToken(refreshToken))
    .returning('userId')
    .executeTakeFirst();
  if (signIn) {
    announce('signIns', signIn.userId);
  }
}

export async function endSignInsOf(
  { db, announce }: Work,
  userId: string,
  exceptId = '',
) {
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', '!=', exceptId)
    .execute();
  announce('signIns', userId);
}
