import type {
  NoticeKind,
  RegistrationStatus,
  Session,
} from '@running-club/core';
import type { Generated, Kysely, Selectable } from 'kysely';

// Instants are epoch milliseconds and flags are 0 or 1, which both databases
// store alike.
export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

interface Users {
  id: string;
  email: string;
  passwordHash: string;
  displayName: Generated<string>;
  clubId: string | null;
  groupId: string | null;
  isAdmin: Generated<Flag>;
  wantsReminders: Generated<Flag>;
  wantsUpdates: Generated<Flag>;
  /** Triggers keep these two: the races not deleted, and a count of writes to them. */
  raceCount: Generated<number>;
  raceVersion: Generated<number>;
  calendarHash: string | null;
  resetCodeHash: string | null;
  resetCodeExpiresAt: number | null;
  createdAt: number;
  deletionRequestedAt: number | null;
}

interface SignIns {
  id: string;
  userId: string;
  tokenHash: string;
  previousHash: string | null;
  expiresAt: number;
}

/** A deleted race stays as a marker, with its details blanked. */
export interface RaceRow {
  id: string;
  userId: string;
  deleted: Flag;
  name: string;
  nameKey: string;
  date: string;
  distanceKm: number;
  distanceLabel: string;
  officialTimeSec: number;
  bib: string;
  isPublic: Flag;
  /** ISO text, as the PR rules compare it and long lists send it. */
  createdAt: string;
  updatedAt: string;
}

/** What a series hands down to its sessions. */
export interface SessionTemplate {
  clubId: string;
  siteId: string;
  title: string;
  startTime: string;
  durationMin: number;
  capacity: number;
  notes: string;
  createdBy: string;
}

export interface SeriesRow extends SessionTemplate {
  id: string;
  /** Digits, with 1 for Monday: "24" is Tuesdays and Thursdays. */
  weekdays: string;
  /** The first date not yet planned; null once there will be no more. */
  continuesFrom: string | null;
}

/** Recounted under the session's lock, so that lists and reports count nothing. */
export interface Tally {
  seatsTaken: number;
  signUps: number;
  presentCount: number;
  walkInCount: number;
}

export interface SessionRow extends SessionTemplate, Tally {
  id: string;
  seriesId: string | null;
  startAt: number;
  date: string;
  status: Session['status'];
  waitingCount: number;
  /** Reminders due up to this instant are sent or skipped. */
  remindedThrough: number;
  /** Counts edits, for calendars. */
  revision: number;
}

export interface RegistrationRow {
  sessionId: string;
  userId: string;
  status: RegistrationStatus;
  registeredAt: number;
  checkedInAt: number | null;
  checkedInBy: string | null;
  /** Counts changes of status, for calendars. */
  revision: number;
}

interface Waitlist {
  /** The order of the line. */
  seq: Generated<number>;
  sessionId: string;
  userId: string;
  toldOfSeat: Generated<Flag>;
}

interface Updates {
  id: string;
  clubId: string;
  siteId: string | null;
  title: string;
  body: string;
  sentBy: string;
  sentAt: number;
  recipients: number;
}

interface Notices {
  seq: Generated<number>;
  id: string;
  userId: string;
  kind: NoticeKind;
  title: string;
  body: string;
  sessionId: string | null;
  notificationId: string | null;
  read: Generated<Flag>;
  createdAt: number;
}

export interface Tables {
  secrets: { name: string; value: string };
  clubs: { id: string; name: string; timeZone: string; joinCode: string };
  groups: { id: string; clubId: string; name: string };
  sites: { id: string; clubId: string; name: string; meetingPlace: string };
  siteManagers: { siteId: string; userId: string };
  users: Users;
  signIns: SignIns;
  races: RaceRow;
  series: SeriesRow;
  sessions: SessionRow;
  registrations: RegistrationRow;
  waitlist: Waitlist;
  updates: Updates;
  notices: Notices;
}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
