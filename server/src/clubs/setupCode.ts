import { agreeOnSecret, isSameSecret, randomCode } from '../auth/secrets';
import type { Db } from '../db/schema';
import type { Services } from '../services';

const SECRET_NAME = 'setupCode';

/** The one-time code to print at start: only while SETUP_CODE is unset and no club has members. */
export async function offerSetupCode({
  db,
  settings,
}: Services): Promise<string | undefined> {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('isAdmin', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return settings.SETUP_CODE || admin
    ? undefined
    : agreeOnSecret(db, SECRET_NAME, randomCode());
}

export async function isSetupCode(
  { db, settings }: Services,
  code: string,
): Promise<boolean> {
  const stored = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', SECRET_NAME)
    .executeTakeFirst();
  const expected = settings.SETUP_CODE ?? stored?.value;
  return expected !== undefined && isSameSecret(code, expected);
}

/** False when there was no one-time code left to spend. */
export async function spendOneTimeCode(db: Db): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('secrets')
    .where('name', '=', SECRET_NAME)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
