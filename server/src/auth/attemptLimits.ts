import { countOf, MINUTE_MS } from '@running-club/core';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../clock';
import { Refusal } from '../http/refusal';

const WINDOW_MS = 15 * MINUTE_MS;

// A whole club may share one address, so an address is allowed far more than a
// person. An account's own limit is higher than one guesser can reach, so that
// nobody can lock another person out from a single address.
const FAILURES_PER_ACCOUNT_AT_ADDRESS = 10;
const FAILURES_PER_ACCOUNT = 50;
const FAILURES_PER_ADDRESS = 200;
const SIGN_UPS_PER_ADDRESS = 1000;

type Allowances = Record<string, number>;

export interface Guess {
  secret: 'password' | 'resetCode' | 'clubCode';
  account: string;
  address: string;
}

export type AttemptLimits = ReturnType<typeof createAttemptLimits>;

/** Counts in this process's memory, in fixed windows. */
export function createAttemptLimits(clock: Clock, enabled: boolean) {
  const windows = new LRUCache<string, { count: number; endsAt: number }>({
    max: 20_000,
  });

  function windowOf(key: string) {
    const current = windows.get(key);
    return current && current.endsAt > clock.now()
      ? current
      : { count: 0, endsAt: clock.now() + WINDOW_MS };
  }

  function refuseIfSpent(allowances: Allowances) {
    for (const [key, allowance] of Object.entries(allowances)) {
      const { count, endsAt } = windowOf(key);
      if (enabled && count >= allowance) {
        const seconds = Math.ceil((endsAt - clock.now()) / 1000);
        const wait = countOf(Math.ceil(seconds / 60), 'minute');
        throw new Refusal(
          429,
          'too_many_attempts',
          `Too many attempts. Try again in ${wait}.`,
          { retryAfterSec: seconds },
        );
      }
    }
  }

  function spend(allowances: Allowances) {
    for (const key of Object.keys(allowances)) {
      const { count, endsAt } = windowOf(key);
      windows.set(key, { count: count + 1, endsAt });
    }
  }

  return {
    /** Runs `check`, and counts it as a failure when it finds nothing. */
    async guess<T>(
      { secret, account, address }: Guess,
      check: () => Promise<T>,
    ): Promise<T> {
      const allowances = {
        [`${secret} ${account} ${address}`]: FAILURES_PER_ACCOUNT_AT_ADDRESS,
        [`${secret} ${account}`]: FAILURES_PER_ACCOUNT,
        [`${secret} at ${address}`]: FAILURES_PER_ADDRESS,
      };
      refuseIfSpent(allowances);
      const found = await check();
      // Again, or guesses sent all at once would each get an answer.
      refuseIfSpent(allowances);
      if (!found) {
        spend(allowances);
      }
      return found;
    },

    countSignUp(address: string): void {
      const allowances = { [`signUp at ${address}`]: SIGN_UPS_PER_ADDRESS };
      refuseIfSpent(allowances);
      spend(allowances);
    },
  };
}
