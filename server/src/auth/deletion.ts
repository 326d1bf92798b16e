import { randomUUID } from 'node:crypto';

import { leaveClub } from '../clubs/membership';
import type { Work } from '../db/transact';
import type { Caller } from './caller';
import { NO_RESET_CODE } from './resetCodes';
import { endSignInsOf } from './tokens';

/** Stands for an erased account as the author of sessions and updates. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Hides the account at once, and frees its e-mail address. A job erases the rest. */
export async function requestDeletion(
  work: Work,
  { id, clubId }: Caller,
): Promise<void> {
  if (clubId) {
    await leaveClub(work, clubId, id);
  }
  await work.db
    .updateTable('users')
    .set({
      deletionRequestedAt: work.now,
      email: id,
      displayName: '',
      passwordHash: '',
      calendarHash: null,
      ...NO_RESET_CODE,
    })
    .where('id', '=', id)
    .execute();
  await endSignInsOf(work, id);
}

export async function eraseAccount(
  { db }: Work,
  userId: string,
): Promise<void> {
  // Its races and notices go with it.
  const user = await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    return;
  }
  await db
    .updateTable('series')
    .set({ createdBy: NOBODY })
    .where('createdBy', '=', userId)
    .execute();
  await db
    .updateTable('sessions')
    .set({ createdBy: NOBODY })
    .where('createdBy', '=', userId)
    .execute();
  await db
    .updateTable('updates')
    .set({ sentBy: NOBODY })
    .where('sentBy', '=', userId)
    .execute();
  await db
    .updateTable('registrations')
    .set({ checkedInBy: NOBODY })
    .where('checkedInBy', '=', userId)
    .execute();

  // Each gets an id of its own, so that they can't be pieced together into a person.
  const registrations = await db
    .selectFrom('registrations')
    .select(['sessionId', 'userId'])
    .where('userId', '=', userId)
    .execute();
  for (const registration of registrations) {
    await db
      .updateTable('registrations')
      .set({ userId: randomUUID() })
      .where(eb => eb.and(registration))
      .execute();
  }
}
