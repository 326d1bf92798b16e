import { MINUTE_MS } from '@running-club/core';
import { randomUUID } from 'node:crypto';

import { addRace, foundClub, ok, PASSWORD, raceFields, register } from './club';
import type { StandIn } from './standIn';
import { iso, NOW } from './support';

/** A club with one of everything, all of it someone else's than the callers' below. */
export async function buildScene(server: StandIn) {
  const club = await foundClub(server);
  const owner = await club.addMember('Olive Owner');
  const session = await club.addSession({
    startAt: iso(server.clock.now() + 30 * MINUTE_MS),
    capacity: 1,
  });
  await ok(register(owner, session));
  return {
    club,
    owner,
    session,
    group: await club.addGroup('Swifts', [owner]),
    race: await addRace(owner),
    qr: (await ok(owner.get('/me/qr'))).payload,
    feed: (await ok(owner.post('/me/calendar'))).path,
    setupCode: server.setupCode,
  };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;

// What a runner, another site's manager and another club's admin get. Unless a
// route is public, a stranger and a deleted account get 401.
const all = (status: number) => [status, status, status];
const MEMBERS_OF_ITS_CLUB = [200, 200, 404];
const ITS_MANAGERS = [403, 403, 404];
const ITS_ADMINS = [403, 403, 404];
const admins = (status: number) => [403, 403, status];

interface Row {
  statuses: number[];
  public?: boolean;
  body?: object;
  query?: object;
}

/** A well-formed request for every route. */
export function routeTable({
  club,
  owner,
  session,
  qr,
  setupCode,
}: Scene): Record<string, Row> {
  const siteId = club.site.id;
  const open = (status: number, body?: object) => ({
    public: true,
    statuses: all(status),
    body,
  });
  const details = { ...club.sessionFields(), id: randomUUID(), notes: 'Notes' };
  const race = raceFields({ bib: '1', isPublic: true, updatedAt: NOW });
  return {
    'GET /health': open(200),
    'GET /openapi.json': open(200),
    // Not an upgrade; live.test.ts covers who may do what on the socket.
    'GET /live': open(404),
    'GET /calendar/:secret.ics': open(200),
    'POST /auth/signup': open(422, { email: owner.email, password: PASSWORD }),
    'POST /auth/login': open(200, { email: owner.email, password: PASSWORD }),
    'POST /auth/refresh': open(401, { refreshToken: 'unknown' }),
    'POST /auth/logout': open(204, { refreshToken: 'unknown' }),
    'POST /auth/reset': open(422, {
      email: owner.email,
      code: 'WRONG',
      password: PASSWORD,
    }),

    'GET /me': { statuses: all(200) },
    'PATCH /me': {
      statuses: all(200),
      body: { displayName: 'Renamed', groupId: null },
    },
    'PUT /me/preferences': {
      statuses: all(200),
      body: { reminders: true, updates: false },
    },
    'POST /me/password': {
      statuses: all(204),
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    },
    'POST /me/join': {
      statuses: [200, 200, 422],
      body: { joinCode: club.joinCode, displayName: 'Jo' },
    },
    'GET /me/qr': { statuses: all(200) },
    'GET /me/sessions': { statuses: all(200) },
    'GET /me/notices': { statuses: all(200) },
    'POST /me/notices/read': {
      statuses: all(204),
      body: { ids: [randomUUID()] },
    },
    'GET /me/calendar': { statuses: all(200) },
    'POST /me/calendar': { statuses: all(200) },
    'DELETE /me/calendar': { statuses: all(200) },

    'GET /races': { statuses: all(200) },
    'POST /races': { statuses: all(201), body: race },
    'PUT /races/:id': { statuses: all(404), body: race },
    'DELETE /races/:id': { statuses: all(404), query: { updatedAt: NOW } },
    'POST /races/sync': {
      statuses: all(200),
      body: { changes: [{ id: randomUUID(), updatedAt: NOW, race }] },
    },
    'GET /races/export.csv': { statuses: all(200) },
    // Refused for want of a file; raceFiles.test.ts sends real ones.
    'POST /races/import/preview': { statuses: all(400), query: { unit: 'km' } },
    'GET /group-results': {
      statuses: all(200),
      query: { distance: '5K', name: 'Park 5K', date: '2024-05-04' },
    },
    'GET /group-results/races': { statuses: all(200) },

    'GET /sessions': {
      statuses: all(200),
      query: { from: NOW, to: session.startAt },
    },
    'GET /sessions/:id': { statuses: MEMBERS_OF_ITS_CLUB },
    'POST /sessions/:id/register': { statuses: [409, 409, 404] },
    'DELETE /sessions/:id/register': { statuses: MEMBERS_OF_ITS_CLUB },
    'POST /sessions/:id/waitlist': { statuses: MEMBERS_OF_ITS_CLUB },
    'DELETE /sessions/:id/waitlist': { statuses: MEMBERS_OF_ITS_CLUB },
    'POST /sessions': { statuses: ITS_MANAGERS, body: details },
    'POST /series': {
      statuses: ITS_MANAGERS,
      body: {
        ...details,
        weekdays: [2],
        startTime: '18:30',
        firstDate: '2027-02-01',
        lastDate: '2027-02-20',
      },
    },
    'PATCH /sessions/:id': {
      statuses: ITS_MANAGERS,
      body: {
        siteId,
        title: 'Mine',
        date: session.date,
        startTime: '12:45',
        scope: 'this',
      },
    },
    'GET /sessions/:id/registrations': { statuses: ITS_MANAGERS },
    'GET /sessions/:id/walk-in-candidates': {
      statuses: ITS_MANAGERS,
      query: { name: 'o' },
    },
    'PUT /sessions/:id/registrations/:userId': {
      statuses: ITS_MANAGERS,
      body: { status: 'absent' },
    },
    'POST /checkin': {
      statuses: ITS_MANAGERS,
      body: { sessionId: session.id, payload: qr, walkIn: true },
    },
    'GET /sessions/:id/cancellation': {
      statuses: ITS_MANAGERS,
      query: { scope: 'this' },
    },
    'POST /sessions/:id/cancel': {
      statuses: ITS_MANAGERS,
      body: { scope: 'this' },
    },
    'POST /updates': {
      statuses: ITS_MANAGERS,
      body: { id: randomUUID(), siteId, title: 'Hi', body: 'All' },
    },
    'GET /reports': {
      statuses: admins(200),
      query: { from: '2027-01-01', to: '2027-02-01' },
    },

    'POST /clubs': {
      statuses: all(422),
      body: { setupCode, name: 'Second', timeZone: 'UTC', displayName: 'Jo' },
    },
    'GET /club': { statuses: all(200) },
    'POST /club/join-code': { statuses: admins(200) },
    'GET /sites': { statuses: all(200) },
    'POST /sites': {
      statuses: admins(201),
      body: { name: 'New', meetingPlace: '', managerIds: [] },
    },
    'PATCH /sites/:id': {
      statuses: ITS_ADMINS,
      body: { name: 'Mine', managerIds: [] },
    },
    'GET /groups': { statuses: all(200) },
    'POST /groups': { statuses: admins(201), body: { name: 'New' } },
    'PATCH /groups/:id': { statuses: ITS_ADMINS, body: { name: 'Mine' } },
    'DELETE /groups/:id': { statuses: ITS_ADMINS },
    'GET /members': { statuses: admins(200) },
    'PATCH /members/:id': {
      statuses: ITS_ADMINS,
      body: { isAdmin: true, groupId: null, managedSiteIds: [] },
    },
    'POST /members/:id/reset-code': { statuses: ITS_ADMINS },
    'DELETE /members/:id': { statuses: ITS_ADMINS },

    // Last, since it ends the callers' accounts.
    'POST /me/deletion': { statuses: [204, 204, 422] },
  };
}

/** The method and address of a route, with the scene's ids filled in unless `id` is given. */
export function addressOf(
  route: string,
  scene: Scene,
  query: object = {},
  id?: string,
) {
  const [method, pattern] = route.split(' ');
  const { race, session, club, group, owner } = scene;
  const subject = {
    races: race,
    sessions: session,
    sites: club.site,
    groups: group,
    members: owner,
  }[pattern.split('/')[1]];
  const path = pattern
    .replace('/calendar/:secret.ics', id ? `/calendar/${id}.ics` : scene.feed)
    .replace(':id', () => id ?? subject.id)
    .replace(':userId', owner.id);
  return { method, path: `${path}?${new URLSearchParams({ ...query })}` };
}
