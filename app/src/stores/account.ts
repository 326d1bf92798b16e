import {
  meSchema,
  type JoinRequest,
  type Me,
  type NewClub,
  type Preferences,
  type ProfileChange,
} from '@running-club/core';
import { createContext, useContext } from 'react';

import { accountApi } from '@/api/account';
import { clubApi } from '@/api/club';

import { createRemote } from './remote';

export const me = createRemote({
  load: accountApi.me,
  cache: { name: 'me', schema: meSchema },
});

export type ClubMember = Me & { club: NonNullable<Me['club']> };

export const isClubMember = (person: Me): person is ClubMember => !!person.club;

/** Filled by the router, so that a member's pages never see a missing account. */
export const MemberContext = createContext<ClubMember | null>(null);

export function useMember(): ClubMember {
  const member = useContext(MemberContext);
  if (!member) {
    throw new Error('This page is for club members.');
  }
  return member;
}

export const isAdmin = (person: Pick<Me, 'roles'>) =>
  person.roles.includes('admin');

/** Decides what is offered. The server decides what is allowed. */
export const canManage = (person: Me, siteId: string) =>
  isAdmin(person) || person.managedSiteIds.includes(siteId);

const keep = (answer: Me) => me.put(undefined, answer);

export const joinClub = (request: JoinRequest) =>
  accountApi.join(request).then(keep);

export async function foundClub(club: NewClub) {
  await clubApi.found(club);
  keep(await accountApi.me());
}

export const changeProfile = (change: ProfileChange) =>
  accountApi.changeProfile(change).then(keep);

export const setPreferences = (preferences: Preferences) =>
  accountApi.setPreferences(preferences).then(keep);

export const { changePassword } = accountApi;
