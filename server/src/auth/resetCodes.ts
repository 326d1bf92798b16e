import { DAY_MS, type ResetCode } from '@running-club/core';

import { toIso } from '../clock';
import type { Db } from '../db/schema';
import { hashSecret, randomCode } from './secrets';

export const NO_RESET_CODE = { resetCodeHash: null, resetCodeExpiresAt: null };

/** Replaces any earlier code. Undefined when no account matches. */
export async function issueResetCode(
  db: Db,
  account: { id: string; clubId: string } | { email: string },
  now: number,
): Promise<ResetCode | undefined> {
  const code = randomCode();
  const expiresAt = now + DAY_MS;
  const user = await db
    .updateTable('users')
    .set({ resetCodeHash: hashSecret(code), resetCodeExpiresAt: expiresAt })
    .where(eb => eb.and(account))
    .returning('id')
    .executeTakeFirst();
  return user && { code, expiresAt: toIso(expiresAt) };
}

export function findByResetCode(
  db: Db,
  { email, code }: { email: string; code: string },
  now: number,
) {
  return db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('resetCodeHash', '=', hashSecret(code))
    .where('resetCodeExpiresAt', '>', now)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
