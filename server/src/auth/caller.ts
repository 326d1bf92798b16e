import { selectMembers, toMember } from '../clubs/members';
import { coalesce } from '../db/batches';
import type { Db } from '../db/schema';
import { forbidden } from '../http/refusal';
import { distinct } from '../lists';
import type { Services } from '../services';

import type { Me } from '@running-club/core';

/** Who is asking. Read on every request, so that a change of role or a sign-out bites at once. */
export interface Caller extends Me {
  signInId: string;
  raceCount: number;
  raceVersion: number;
}

export interface ClubCaller extends Caller {
  clubId: string;
  club: NonNullable<Me['club']>;
}

export type CallerLoader = (signInId: string) => Promise<Caller | undefined>;

export function createCallerLoader(db: Db): CallerLoader {
  const callers = selectMembers(db)
    .innerJoin('signIns', 'signIns.userId', 'users.id')
    .leftJoin('clubs', 'clubs.id', 'users.clubId')
    .select([
      'signIns.id as signInId',
      'clubs.name as clubName',
      'clubs.timeZone',
      'users.wantsReminders',
      'users.wantsUpdates',
      'users.raceCount',
      'users.raceVersion',
    ]);

  return coalesce(async (signInIds: readonly string[]) => {
    const rows = await callers
      .where('signIns.id', 'in', distinct(signInIds))
      .execute();
    const found = new Map<string, Caller>();
    for (const row of rows) {
      const { signInId, clubId, clubName, timeZone } = row;
      found.set(signInId, {
        ...toMember(row),
        signInId,
        raceCount: row.raceCount,
        raceVersion: row.raceVersion,
        club:
          clubId && clubName && timeZone
            ? { id: clubId, name: clubName, timeZone }
            : null,
        preferences: {
          reminders: row.wantsReminders === 1,
          updates: row.wantsUpdates === 1,
        },
      });
    }
    return signInIds.map(id => found.get(id));
  });
}

export async function authenticate(
  { tokens, loadCaller }: Services,
  accessToken: string,
): Promise<Caller | undefined> {
  const signInId = tokens.signInIdOf(accessToken);
  return signInId ? loadCaller(signInId) : undefined;
}

const isInClub = (caller: Caller): caller is ClubCaller => caller.club !== null;

export const isAdmin = (caller: Caller) => caller.roles.includes('admin');

/** `siteId` must be known to be a site of the caller's club. */
export const managesSite = (caller: Caller, siteId: string) =>
  isAdmin(caller) || caller.managedSiteIds.includes(siteId);

export const noClub = () => forbidden('Join a club first.', 'no_club');

export function requireMember(caller: Caller): ClubCaller {
  if (!isInClub(caller)) {
    throw noClub();
  }
  return caller;
}

export function requireAdmin(caller: Caller): ClubCaller {
  const member = requireMember(caller);
  if (!isAdmin(member)) {
    throw forbidden('Only an admin can do that.');
  }
  return member;
}

export function requireManagerOf(caller: Caller, siteId: string): void {
  if (!managesSite(caller, siteId)) {
    throw forbidden("Only the site's managers can do that.");
  }
}
