import * as z from 'zod';

import { displayName } from './account';
import { id, spokenCode, text } from './fields';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    // Newer engines also take a fixed offset, which would miss clock changes.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const newClubSchema = z.object({
  setupCode: spokenCode('the setup code'),
  name: text("the club's name", { max: 80 }),
  timeZone: text('a time zone', { max: 64 }).refine(isTimeZone, {
    error: 'Enter a time zone such as Europe/London.',
  }),
  displayName,
});
export type NewClub = z.infer<typeof newClubSchema>;

export const siteFieldsSchema = z.object({
  name: text("the site's name", { max: 60 }),
  meetingPlace: text('a meeting place', {
    min: 0,
    max: 200,
    multiline: true,
  }).optional(),
  managerIds: z.array(id).max(100, 'Choose at most 100 managers.').optional(),
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

export const siteSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  name: z.string(),
  meetingPlace: z.string(),
  managerIds: z.array(z.string()),
});
export type Site = z.infer<typeof siteSchema>;

export const groupFieldsSchema = z.object({
  name: text("the group's name", { max: 60 }),
});
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const groupSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  name: z.string(),
});
export type Group = z.infer<typeof groupSchema>;

export const clubSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  /** Admins only. */
  joinCode: z.string().optional(),
  sites: z.array(siteSchema),
  groups: z.array(groupSchema),
});
export type Club = z.infer<typeof clubSchema>;

export const memberChangeSchema = z.object({
  groupId: id.nullish(),
  isAdmin: z.boolean().optional(),
  managedSiteIds: z.array(id).max(200).optional(),
});
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const resetCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
});
export type ResetCode = z.infer<typeof resetCodeSchema>;
