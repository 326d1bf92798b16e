import {
  DAY_MS,
  HOUR_MS,
  UPCOMING_DAYS,
  type NewSeries,
  type NewSession,
  type Scope,
  type Session,
  type SessionChange,
} from '@running-club/core';

import { serverClock } from '@/api/serverClock';
import { sessionList, sessionsApi } from '@/api/sessions';

import { createRemote } from './remote';

/** From a day back, so that sessions under way stay listed. */
const sessionsAhead = (now: number) =>
  sessionsApi.between(now - DAY_MS, now + UPCOMING_DAYS * DAY_MS);

export const upcomingSessions = createRemote({
  async load() {
    const assumed = serverClock.now();
    const sessions = await sessionsAhead(assumed);
    // The reply can reveal that the phone's clock was changed since the last one.
    const now = serverClock.now();
    return Math.abs(now - assumed) > HOUR_MS ? sessionsAhead(now) : sessions;
  },
  cache: { name: 'sessions', schema: sessionList },
});

/** By `YYYY-MM` on the club's calendar. The margins cover any time zone. */
export const sessionsOfMonth = createRemote({
  async load(month: string) {
    const first = Date.parse(`${month}-01`);
    const around = await sessionsApi.between(
      first - DAY_MS,
      first + 32 * DAY_MS,
    );
    return around.filter(({ date }) => date.startsWith(month));
  },
});

export const oneSession = createRemote({ load: sessionsApi.one });

export const pastSessions = createRemote({ load: sessionsApi.past });

export const calendarFeed = createRemote({ load: sessionsApi.feed });

export async function setCalendarFeed(active: boolean) {
  const request = active ? sessionsApi.makeFeed : sessionsApi.revokeFeed;
  const { path } = await request();
  calendarFeed.put(undefined, { active });
  return path;
}

/** Changes a session wherever it is listed. */
export function patchSession(id: string, patch: Partial<Session>) {
  const inList = (list: Session[]) =>
    list.some(session => session.id === id)
      ? list.map(item => (item.id === id ? { ...item, ...patch } : item))
      : list;
  upcomingSessions.changeAll(inList);
  sessionsOfMonth.changeAll(inList);
  oneSession.change(id, session => ({ ...session, ...patch }));
}

export function refreshSchedule() {
  upcomingSessions.refreshWatched();
  sessionsOfMonth.refreshWatched();
  oneSession.refreshWatched();
}

async function thenRefresh<T>(write: Promise<T>) {
  const answer = await write;
  refreshSchedule();
  return answer;
}

export const createSession = (session: NewSession) =>
  thenRefresh(sessionsApi.create(session));

export const createSeries = (series: NewSeries) =>
  thenRefresh(sessionsApi.createSeries(series));

export const changeSession = (id: string, change: SessionChange) =>
  thenRefresh(sessionsApi.change(id, change));

export const cancelSession = (id: string, scope: Scope) =>
  thenRefresh(sessionsApi.cancel(id, scope));

export const { previewCancellation } = sessionsApi;
