import { NO_RESET_CODE } from '../auth/resetCodes';
import { randomCode } from '../auth/secrets';
import type { Db, Flag } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule } from '../http/refusal';
import { releaseFutureSeats } from '../sessions/signUp';
import { findMember } from './members';

/** Changes of membership and role take turns, so that a club can't lose its last two admins at once. */
export async function lockClub(db: Db, clubId: string): Promise<void> {
  await db
    .selectFrom('clubs')
    .select('id')
    .where('id', '=', clubId)
    .forNoKeyUpdate()
    .execute();
}

export async function replaceJoinCode(db: Db, clubId: string): Promise<void> {
  await db
    .updateTable('clubs')
    .set({ joinCode: randomCode() })
    .where('id', '=', clubId)
    .execute();
}

/** Called after a change, which it undoes by throwing. A club that is left empty is closed to newcomers. */
export async function keepAnAdmin(db: Db, clubId: string): Promise<void> {
  const highest = await db
    .selectFrom('users')
    .select('isAdmin')
    .where('clubId', '=', clubId)
    .orderBy('isAdmin', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!highest) {
    await replaceJoinCode(db, clubId);
  } else if (!highest.isAdmin) {
    throw againstRule(
      'last_admin',
      'A club needs an admin. Make another member an admin first.',
    );
  }
}

/** Joining the same club again is harmless. */
export async function joinClub(
  { db }: Work,
  clubId: string,
  userId: string,
  profile: { displayName: string; isAdmin?: Flag },
): Promise<void> {
  await lockClub(db, clubId);
  await db
    .updateTable('users')
    .set({ clubId, ...profile })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .where(eb => eb('clubId', 'is', null).or('clubId', '=', clubId))
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      againstRule('already_in_club', 'You already belong to a club.'),
    );
}

/** The account keeps its races, and the club its attendance history. */
export async function leaveClub(
  work: Work,
  clubId: string,
  userId: string,
): Promise<void> {
  const { db } = work;
  await lockClub(db, clubId);
  const { managedSiteIds } = await findMember(db, clubId, userId);
  await db
    .updateTable('users')
    .set({
      clubId: null,
      groupId: null,
      isAdmin: 0,
      calendarHash: null,
      ...NO_RESET_CODE,
    })
    .where('id', '=', userId)
    .execute();
  await keepAnAdmin(db, clubId);
  if (managedSiteIds.length > 0) {
    await db.deleteFrom('siteManagers').where('userId', '=', userId).execute();
    work.announce('schedule', clubId);
  }
  await releaseFutureSeats(work, clubId, userId);
  work.announce('account', userId);
}

export async function assignGroup(
  { db }: Work,
  userId: string,
  groupId: string | null,
): Promise<void> {
  if (groupId) {
    await db
      .selectFrom('groups')
      .innerJoin('users', 'users.clubId', 'groups.clubId')
      .select('groups.id')
      .where('groups.id', '=', groupId)
      .where('users.id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() =>
        againstRule(
          'unknown_group',
          "Choose one of the club's groups.",
          'groupId',
        ),
      );
  }
  await db
    .updateTable('users')
    .set({ groupId })
    .where('id', '=', userId)
    .execute();
}
