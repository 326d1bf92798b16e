import {
  addDays,
  DAY_MS,
  daysBetween,
  DEFAULT_REPORT_DAYS,
  MAX_REPORT_DAYS,
  mondayOf,
  type Report,
  type ReportRange,
} from '@running-club/core';

import type { ClubCaller } from '../auth/caller';
import { todayIn } from '../clock';
import type { Db, Tally } from '../db/schema';
import { againstRule } from '../http/refusal';
import { groupBy, ranked, sortByName, sumOf } from '../lists';

const PROJECTION_BASIS_DAYS = 28;
const MIN_HISTORY_DAYS = 14;

type Counts = Omit<Tally, 'seatsTaken'>;

const attendanceOf = (session: Counts) =>
  session.presentCount + session.walkInCount;

function turnoutOf(sessions: Counts[]) {
  const signUps = sumOf(sessions, session => session.signUps);
  return {
    attendance: sumOf(sessions, attendanceOf),
    conversionRate: signUps
      ? sumOf(sessions, session => session.presentCount) / signUps
      : null,
  };
}

function readRange(range: ReportRange, today: string) {
  const to = range.to ?? today;
  const from = range.from ?? addDays(to, 1 - DEFAULT_REPORT_DAYS);
  if (from > to) {
    throw againstRule(
      'bad_range',
      "The first day can't be after the last.",
      'from',
    );
  }
  if (daysBetween(from, to) >= MAX_REPORT_DAYS) {
    throw againstRule(
      'range_too_long',
      'A report covers at most two years. Choose a shorter range.',
      'from',
    );
  }
  return { from, to };
}

function sessionsBetween(db: Db, clubId: string, from: string, to: string) {
  return db
    .selectFrom('sessions')
    .select([
      'siteId',
      'date',
      'startAt',
      'status',
      'signUps',
      'presentCount',
      'walkInCount',
    ])
    .where('clubId', '=', clubId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('status', '!=', 'cancelled')
    .execute();
}

function weeksOf(
  sessions: (Counts & { date: string })[],
  from: string,
  to: string,
) {
  const weeks = groupBy(sessions, session => mondayOf(session.date));
  const attendance = new Map(
    weeks.map(week => [mondayOf(week[0].date), sumOf(week, attendanceOf)]),
  );
  const first = mondayOf(from);
  return Array.from(
    { length: daysBetween(first, mondayOf(to)) / 7 + 1 },
    (_, index) => {
      const weekStart = addDays(first, index * 7);
      return { weekStart, attendance: attendance.get(weekStart) ?? 0 };
    },
  );
}

/** Each site with its outlook for next week, which the report's range has no bearing on. */
async function projectSites(
  db: Db,
  clubId: string,
  today: string,
  now: number,
) {
  const sites = await db
    .selectFrom('sites')
    .select(eb => [
      'id as siteId',
      'name',
      eb
        .selectFrom('sessions')
        .select('startAt')
        .whereRef('siteId', '=', 'sites.id')
        // Not an equality, which could lead a planner through every site's history.
        .where('status', 'not in', ['scheduled', 'cancelled'])
        .orderBy('startAt')
        .limit(1)
        .as('firstCompletedAt'),
    ])
    .where('clubId', '=', clubId)
    .execute();
  const nextMonday = addDays(mondayOf(today), 7);
  const around = await sessionsBetween(
    db,
    clubId,
    addDays(today, -PROJECTION_BASIS_DAYS - 1),
    addDays(nextMonday, 6),
  );

  return sites.map(({ siteId, name, firstCompletedAt }) => {
    const own = around.filter(session => session.siteId === siteId);
    const basis = own.filter(
      session =>
        session.status === 'completed' &&
        session.startAt >= now - PROJECTION_BASIS_DAYS * DAY_MS,
    );
    const sessionsNextWeek = own.filter(
      session => session.date >= nextMonday,
    ).length;
    const enoughData =
      basis.length > 0 &&
      (firstCompletedAt ?? now) <= now - MIN_HISTORY_DAYS * DAY_MS;
    const projection = enoughData
      ? Math.round(
          (sumOf(basis, attendanceOf) * sessionsNextWeek) / basis.length,
        )
      : null;
    return { siteId, name, sessionsNextWeek, projection };
  });
}

export async function buildReport(
  db: Db,
  { club }: ClubCaller,
  range: ReportRange,
  now: number,
): Promise<Report> {
  const today = todayIn(club.timeZone, now);
  const { from, to } = readRange(range, today);
  // Without `to` the range ends now, so tonight's sign-ups aren't yet held
  // against conversion. A session whose check-in has begun is under way.
  const sessions = (await sessionsBetween(db, club.id, from, to)).filter(
    session => range.to || session.startAt <= now || attendanceOf(session) > 0,
  );
  const sites = (await projectSites(db, club.id, today, now)).map(site => ({
    ...site,
    ...turnoutOf(sessions.filter(session => session.siteId === site.siteId)),
  }));
  return {
    from,
    to,
    ...turnoutOf(sessions),
    weeks: weeksOf(sessions, from, to),
    sites: ranked(
      sortByName(sites, site => site.name),
      (a, b) =>
        b.attendance - a.attendance ||
        (b.conversionRate ?? -1) - (a.conversionRate ?? -1),
    ),
  };
}
