import { nameKey, type Group, type Site } from '@running-club/core';

import { requireManagerOf, type ClubCaller } from '../auth/caller';
import type { Db } from '../db/schema';
import { againstRule, notFound } from '../http/refusal';
import { sortByName } from '../lists';

/** For sites, and for groups. */
const MAX_PER_CLUB = 200;

export async function listSites(db: Db, clubId: string): Promise<Site[]> {
  const sites = await db
    .selectFrom('sites')
    .selectAll()
    .where('clubId', '=', clubId)
    .execute();
  const managers = await db
    .selectFrom('siteManagers')
    .selectAll()
    .where(
      'siteId',
      'in',
      sites.map(site => site.id),
    )
    .orderBy('userId')
    .execute();
  return sortByName(sites, site => site.name).map(site => ({
    ...site,
    managerIds: managers
      .filter(({ siteId }) => siteId === site.id)
      .map(({ userId }) => userId),
  }));
}

export async function listGroups(db: Db, clubId: string): Promise<Group[]> {
  const groups = await db
    .selectFrom('groups')
    .selectAll()
    .where('clubId', '=', clubId)
    .execute();
  return sortByName(groups, group => group.name);
}

/** For a site that a request's `siteId` names. */
export async function requireManagedSite(
  db: Db,
  caller: ClubCaller,
  siteId: string,
): Promise<void> {
  await db
    .selectFrom('sites')
    .select('id')
    .where('id', '=', siteId)
    .where('clubId', '=', caller.clubId)
    .executeTakeFirstOrThrow(() => notFound('site', 'siteId'));
  requireManagerOf(caller, siteId);
}

/** People pick sites and groups by name, so each needs its own. */
export async function requireRoomFor(
  db: Db,
  table: 'sites' | 'groups',
  { id, clubId, name }: { id: string; clubId: string; name: string },
): Promise<void> {
  const others = await db
    .selectFrom(table)
    .select('name')
    .where('clubId', '=', clubId)
    .where('id', '!=', id)
    .execute();
  if (others.some(other => nameKey(other.name) === nameKey(name))) {
    throw againstRule(
      'name_taken',
      `One of the club's ${table} already has that name.`,
      'name',
    );
  }
  if (others.length >= MAX_PER_CLUB) {
    throw againstRule(
      'too_many',
      `A club can have at most ${MAX_PER_CLUB} ${table}.`,
    );
  }
}
