// Sets up clubs, people, sessions and races over HTTP, as the app would.
import { DAY_MS } from '@running-club/core';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export interface Server {
  url: string;
  setupCode: string;
  clock: { now(): number };
}

export async function request(
  server: Pick<Server, 'url'>,
  method: string,
  path: string,
  body?: unknown,
  token?: string,
) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson && text ? JSON.parse(text) : text,
  };
}

/** The body of a reply that has to be a success. */
export async function ok(pending: ReturnType<typeof request>) {
  const { status, body } = await pending;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

/** A signed-in account. Like the app, it refreshes its tokens once on a 401. */
export class Person {
  id = '';
  displayName = '';
  readonly password = PASSWORD;

  constructor(
    readonly server: Server,
    readonly email: string,
    public tokens: { accessToken: string; refreshToken: string },
  ) {}

  async send(method: string, path: string, body?: unknown) {
    const attempt = () =>
      request(this.server, method, path, body, this.tokens.accessToken);
    const reply = await attempt();
    if (reply.status !== 401) {
      return reply;
    }
    const refreshed = await request(
      this.server,
      'POST',
      '/auth/refresh',
      this.tokens,
    );
    if (refreshed.status !== 200) {
      return reply;
    }
    this.tokens = refreshed.body;
    return attempt();
  }

  get = (path: string) => this.send('GET', path);
  post = (path: string, body?: unknown) => this.send('POST', path, body);
  put = (path: string, body?: unknown) => this.send('PUT', path, body);
  patch = (path: string, body?: unknown) => this.send('PATCH', path, body);
  delete = (path: string) => this.send('DELETE', path);

  /** The same sign-in, talking to another server. */
  via(server: Server) {
    return Object.assign(new Person(server, this.email, this.tokens), {
      id: this.id,
      displayName: this.displayName,
    });
  }
}

export async function signUp(
  server: Server,
  email = `${randomUUID()}@example.org`,
) {
  const tokens = await ok(
    request(server, 'POST', '/auth/signup', { email, password: PASSWORD }),
  );
  const person = new Person(server, email, tokens);
  person.id = (await ok(person.get('/me'))).id;
  return person;
}

export const raceFields = (fields = {}) => ({
  name: 'Park 5K',
  date: '2024-05-04',
  distanceKm: 5,
  officialTimeSec: 1500,
  ...fields,
});

export const addRace = (runner: Person, fields = {}) =>
  ok(runner.post('/races', raceFields(fields)));

export const register = (runner: Person, session: { id: string }) =>
  runner.post(`/sessions/${session.id}/register`);

/** A club with an admin, and one site with its manager. */
export async function foundClub(
  server: Server,
  { name = 'Test Harriers', timeZone = 'Europe/London' } = {},
) {
  const admin = await signUp(server);
  admin.displayName = 'Ada Admin';
  const { id, joinCode } = await ok(
    admin.post('/clubs', {
      setupCode: server.setupCode,
      name,
      timeZone,
      displayName: admin.displayName,
    }),
  );

  async function addMember(displayName = 'Robin Runner', email?: string) {
    const member = await signUp(server, email);
    await ok(member.post('/me/join', { joinCode, displayName }));
    return Object.assign(member, { displayName });
  }

  const addSite = (
    siteName: string,
    managers: Person[] = [],
    meetingPlace = '',
  ) =>
    ok(
      admin.post('/sites', {
        name: siteName,
        meetingPlace,
        managerIds: managers.map(person => person.id),
      }),
    );

  const manager = await addMember('Max Manager');
  const site = await addSite('Riverside', [manager], 'By the bridge');

  /** Three days ahead at the first site, unless `fields` say otherwise. */
  const sessionFields = (fields: Record<string, unknown> = {}) => ({
    siteId: site.id,
    title: 'Track night',
    durationMin: 60,
    capacity: 10,
    ...(!fields.date && {
      startAt: new Date(server.clock.now() + 3 * DAY_MS).toISOString(),
    }),
    ...fields,
  });

  return {
    id,
    joinCode,
    admin,
    manager,
    site,
    addMember,
    addSite,
    sessionFields,
    addMembers: (count: number) =>
      Promise.all(
        Array.from({ length: count }, (_, index) =>
          addMember(`Runner ${index + 1}`),
        ),
      ),
    addSession: (fields = {}) =>
      ok(admin.post('/sessions', sessionFields(fields))),
    async addGroup(groupName: string, members: Person[] = []) {
      const group = await ok(admin.post('/groups', { name: groupName }));
      await Promise.all(
        members.map(member => ok(member.patch('/me', { groupId: group.id }))),
      );
      return group;
    },
  };
}

export type TestClub = Awaited<ReturnType<typeof foundClub>>;
