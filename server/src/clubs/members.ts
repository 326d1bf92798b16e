import type { Member, Role } from '@running-club/core';
import { sql, type InferResult } from 'kysely';

import { toIso } from '../clock';
import { unindexed } from '../db/planner';
import type { Db } from '../db/schema';
import { notFound } from '../http/refusal';

export const selectMembers = (db: Db) =>
  db
    .selectFrom('users')
    .select([
      'users.id',
      'users.email',
      'users.displayName',
      'users.clubId',
      'users.groupId',
      'users.isAdmin',
      'users.createdAt',
      sql<
        string | null
      >`(select string_agg("siteId", ',') from "siteManagers" where "userId" = users.id)`.as(
        'siteIds',
      ),
    ]);

type MemberRow = InferResult<ReturnType<typeof selectMembers>>[number];

export function toMember(row: MemberRow): Member {
  const roles: Role[] = ['runner'];
  if (row.siteIds) {
    roles.push('manager');
  }
  if (row.isAdmin) {
    roles.push('admin');
  }
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    clubId: row.clubId,
    groupId: row.groupId,
    roles,
    managedSiteIds: row.siteIds?.split(',').sort() ?? [],
    createdAt: toIso(row.createdAt),
  };
}

export async function findMember(
  db: Db,
  clubId: string,
  id: string,
): Promise<Member> {
  const row = await selectMembers(db)
    .where('id', '=', id)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => notFound('member'));
  return toMember(row);
}

/** Those of `userIds` who are in the club, and now can't leave it before this transaction ends. */
export function holdMembers(
  db: Db,
  clubId: string,
  userIds: readonly string[],
) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', userIds)
    .where(unindexed('clubId'), '=', clubId)
    .orderBy('id')
    .forShare()
    .execute();
}
