import { afterEach, beforeEach, expect, onTestFinished } from 'vitest';

import { foundClub, ok, type Person, type TestClub } from './club';
import { startStandIn, type StandIn, type StandInOptions } from './standIn';

/** A Monday. */
export const NOW = '2027-02-01T12:00:00.000Z';

export const iso = (ms: number) => new Date(ms).toISOString();

/** A stand-in with a frozen clock, closed when the test ends. */
export async function startFrozen(options: StandInOptions = {}) {
  const server = await startStandIn(options);
  server.clock.freeze(options.now ?? NOW);
  onTestFinished(() => server.close());
  return server;
}

/** Gives each test of the file a fresh server, with a frozen clock and a club with one runner. */
export function freshClubPerTest() {
  const world = {} as { server: StandIn; club: TestClub; runner: Person };
  beforeEach(async () => {
    world.server = await startStandIn();
    world.server.clock.freeze(NOW);
    world.club = await foundClub(world.server);
    world.runner = await world.club.addMember();
  });
  afterEach(() => world.server.close());
  return world;
}

/** Expects a refusal with this status, whose `fields` name `field` if one is given. */
export async function refused(pending, status: number, field?: string) {
  const reply = await pending;
  expect({ status: reply.status, body: reply.body }).toMatchObject({
    status,
    body: {
      code: expect.any(String),
      message: expect.any(String),
      ...(field && { fields: { [field]: expect.any(String) } }),
    },
  });
  return reply.body;
}

export const viewOf = (person: Person, session) =>
  ok(person.get(`/sessions/${session.id}`));

export const waitFor = (person: Person, session) =>
  person.post(`/sessions/${session.id}/waitlist`);

export const cancelSeat = (person: Person, session) =>
  person.delete(`/sessions/${session.id}/register`);

export const mark = (
  manager: Person,
  session,
  runner: Person,
  status: string,
) =>
  manager.put(`/sessions/${session.id}/registrations/${runner.id}`, { status });

export async function scan(
  manager: Person,
  session,
  runner: Person,
  extra = {},
) {
  const { payload } = await ok(runner.get('/me/qr'));
  return ok(
    manager.post('/checkin', { sessionId: session.id, payload, ...extra }),
  );
}

export async function statusesOf(manager: Person, session) {
  const list = await ok(manager.get(`/sessions/${session.id}/registrations`));
  return Object.fromEntries(
    list.map(entry => [entry.displayName, entry.status]),
  );
}

export async function noticesOf(person: Person, kind?: string) {
  const notices = await ok(person.get('/me/notices'));
  return notices.filter(notice => !kind || notice.kind === kind);
}

/** Every row of every table, as text. */
export async function dumpOf({ db }: StandIn) {
  const tables = await db.introspection.getTables();
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await db.selectFrom(name).selectAll().execute();
    dump[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return dump;
}
