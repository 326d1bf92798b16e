import {
  createHash,
  createHmac,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

import type { Db } from '../db/schema';

/** Without 0, O, 1, I and L, which are mistaken for each other. */
const CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code for people to read aloud and type. */
export function randomCode(length = 8): string {
  return Array.from(
    { length },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join('');
}

export const randomSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url');

export const sign = (key: string, text: string) =>
  createHmac('sha256', key).update(text).digest('base64url');

export function isSameSecret(a: string, b: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashSecret(a)),
    Buffer.from(hashSecret(b)),
  );
}

/** Kept in the database, where the first server to offer a value sets it for all. */
export async function agreeOnSecret(
  db: Db,
  name: string,
  offer: string,
): Promise<string> {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: offer })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function loadKey(db: Db, name: string): Promise<string> {
  // Read first, so that a server with a full disk can still start.
  const stored = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return stored?.value ?? agreeOnSecret(db, name, randomSecret());
}
