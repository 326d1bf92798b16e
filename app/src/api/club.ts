import {
  clubSchema,
  groupSchema,
  memberSchema,
  reportSchema,
  resetCodeSchema,
  siteSchema,
  type GroupFields,
  type MemberChange,
  type NewClub,
  type ReportRange,
  type SiteFields,
} from '@running-club/core';
import { unknown } from 'zod';

import { get, patch, post, remove } from '.';

const memberList = memberSchema.array();

export const clubApi = {
  found: (data: NewClub) => post(clubSchema, '/clubs', data),
  club: () => get(clubSchema, '/club'),
  changeJoinCode: () => post(clubSchema, '/club/join-code'),
  saveSite: (id: string | undefined, data: SiteFields) =>
    id
      ? patch(siteSchema, `/sites/${id}`, data)
      : post(siteSchema, '/sites', data),
  saveGroup: (id: string | undefined, data: GroupFields) =>
    id
      ? patch(groupSchema, `/groups/${id}`, data)
      : post(groupSchema, '/groups', data),
  removeGroup: (id: string) => remove(unknown(), `/groups/${id}`),
  members: () => get(memberList, '/members'),
  changeMember: (id: string, data: MemberChange) =>
    patch(memberSchema, `/members/${id}`, data),
  removeMember: (id: string) => remove(unknown(), `/members/${id}`),
  issueResetCode: (id: string) =>
    post(resetCodeSchema, `/members/${id}/reset-code`),
  report: (range: ReportRange) => get(reportSchema, '/reports', range),
};
