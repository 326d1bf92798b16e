import { sql, type Migration } from 'kysely';

import type { ColumnTypes } from '../database';

// Registrations and authorship outlive an erased account, so their user ids
// have no foreign key.
const statements = ({ key, serialKey }: ColumnTypes) => `
  create table secrets (name text primary key, value text not null);

  create table clubs (
    id ${key} primary key,
    name text not null,
    "timeZone" text not null,
    "joinCode" text not null unique
  );

  create table "groups" (
    id ${key} primary key,
    "clubId" ${key} not null references clubs,
    name text not null
  );
  create index groups_by_club on "groups" ("clubId");

  create table sites (
    id ${key} primary key,
    "clubId" ${key} not null references clubs,
    name text not null,
    "meetingPlace" text not null
  );
  create index sites_by_club on sites ("clubId");

  create table users (
    id ${key} primary key,
    email text not null unique,
    "passwordHash" text not null,
    "displayName" text not null default '',
    "clubId" ${key} references clubs,
    "groupId" ${key} references "groups" on delete set null,
    "isAdmin" integer not null default 0,
    "wantsReminders" integer not null default 1,
    "wantsUpdates" integer not null default 1,
    "raceCount" integer not null default 0,
    "calendarHash" text unique,
    "resetCodeHash" text,
    "resetCodeExpiresAt" bigint,
    "createdAt" bigint not null,
    "deletionRequestedAt" bigint
  );
  create index users_by_club on users ("clubId");
  create index users_by_group on users ("groupId");
  create index users_to_erase on users ("deletionRequestedAt")
    where "deletionRequestedAt" is not null;

  create table "siteManagers" (
    "userId" ${key} not null references users on delete cascade,
    "siteId" ${key} not null references sites,
    primary key ("userId", "siteId")
  );
  create index managers_by_site on "siteManagers" ("siteId");

  create table "signIns" (
    id ${key} primary key,
    "userId" ${key} not null references users on delete cascade,
    "tokenHash" text not null unique,
    "previousHash" text unique,
    "expiresAt" bigint not null
  );
  create index sign_ins_by_user on "signIns" ("userId");
  create index sign_ins_by_expiry on "signIns" ("expiresAt");

  create table races (
    id ${key} primary key,
    "userId" ${key} not null references users on delete cascade,
    deleted integer not null,
    name ${key} not null,
    "nameKey" ${key} not null,
    date ${key} not null,
    "distanceKm" double precision not null,
    "distanceLabel" ${key} not null,
    "officialTimeSec" integer not null,
    bib text not null,
    "isPublic" integer not null,
    "createdAt" ${key} not null,
    "updatedAt" ${key} not null
  );
  create index races_best_first on races
    ("userId", "distanceLabel", "officialTimeSec", date, "createdAt", id);

  create table series (
    id ${key} primary key,
    "clubId" ${key} not null references clubs,
    "siteId" ${key} not null references sites,
    title text not null,
    weekdays text not null,
    "startTime" text not null,
    "durationMin" integer not null,
    capacity integer not null,
    notes text not null,
    "continuesFrom" ${key},
    "createdBy" ${key} not null
  );

  create table sessions (
    id ${key} primary key,
    "clubId" ${key} not null references clubs,
    "siteId" ${key} not null references sites,
    "seriesId" ${key} references series,
    title text not null,
    "startAt" bigint not null,
    date ${key} not null,
    "startTime" text not null,
    "durationMin" integer not null,
    capacity integer not null,
    notes text not null,
    status text not null,
    "seatsTaken" integer not null,
    "waitingCount" integer not null,
    "signUps" integer not null,
    "presentCount" integer not null,
    "walkInCount" integer not null,
    "remindedThrough" bigint not null,
    revision integer not null,
    "createdBy" ${key} not null
  );
  create index sessions_by_start on sessions ("clubId", "startAt");
  create index sessions_by_date on sessions ("clubId", date);
  create index sessions_by_site on sessions ("siteId", "startAt");
  create index sessions_by_series on sessions ("seriesId", "startAt");
  create index sessions_by_status on sessions (status, "startAt");

  create table registrations (
    "sessionId" ${key} not null references sessions,
    "userId" ${key} not null,
    status text not null,
    "registeredAt" bigint not null,
    "checkedInAt" bigint,
    "checkedInBy" ${key},
    revision integer not null,
    primary key ("sessionId", "userId")
  );
  create index registrations_by_user on registrations ("userId");

  create table waitlist (
    seq ${serialKey},
    "sessionId" ${key} not null references sessions,
    "userId" ${key} not null references users on delete cascade,
    "toldOfSeat" integer not null default 0,
    unique ("sessionId", "userId")
  );

  create table updates (
    id ${key} primary key,
    "clubId" ${key} not null references clubs,
    "siteId" ${key} references sites,
    title text not null,
    body text not null,
    "sentBy" ${key} not null,
    "sentAt" bigint not null,
    recipients integer not null
  );

  create table notices (
    seq ${serialKey},
    id ${key} not null,
    "userId" ${key} not null references users on delete cascade,
    kind text not null,
    title text not null,
    body text not null,
    "sessionId" ${key},
    "notificationId" text,
    read integer not null default 0,
    "createdAt" bigint not null
  );
  create index notices_by_user on notices ("userId", seq);
  create index notices_by_age on notices ("createdAt")
`;

export const initial = (types: ColumnTypes): Migration => ({
  async up(db) {
    for (const statement of statements(types).split(';')) {
      await sql.raw(statement).execute(db);
    }
  },
});
