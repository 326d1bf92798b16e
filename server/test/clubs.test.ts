import { clubSchema, DAY_MS } from '@running-club/core';
import { describe, expect, test } from 'vitest';

import { offerSetupCode } from '../src/clubs/setupCode';
import { addRace, foundClub, ok, register, signUp } from './club';
import {
  dumpOf,
  mark,
  refused,
  startFrozen,
  statusesOf,
  freshClubPerTest,
  viewOf,
  waitFor,
} from './support';

const t = freshClubPerTest();
const newClub = (setupCode, fields = {}) => ({
  setupCode,
  name: 'Striders',
  timeZone: 'Australia/Sydney',
  displayName: 'Fay',
  ...fields,
});
const change = (member, body) =>
  t.club.admin.patch(`/members/${member.id}`, body);

describe('founding and joining', () => {
  test('the printed setup code founds one club, even when two try at once', async () => {
    const server = await startFrozen({ env: { SETUP_CODE: '' } });
    const code = await offerSetupCode(server.app.services);
    expect(await offerSetupCode(server.app.services)).toBe(code);
    const founders = [await signUp(server), await signUp(server)];
    const replies = await Promise.all(
      founders.map(founder => founder.post('/clubs', newClub(code))),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 422]);
    expect(await offerSetupCode(server.app.services)).toBeUndefined();
  });

  test('SETUP_CODE is read in any case and spacing, and the founder is admin', async () => {
    const founder = await signUp(t.server);
    await refused(founder.post('/clubs', newClub('nope')), 422, 'setupCode');
    await refused(
      founder.post(
        '/clubs',
        newClub('test-code', { timeZone: 'Mars/Olympus' }),
      ),
      400,
      'timeZone',
    );
    const club = clubSchema.parse(
      await ok(founder.post('/clubs', newClub('test-code'))),
    );
    expect(club.joinCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(await ok(founder.get('/me'))).toMatchObject({
      roles: ['runner', 'admin'],
      club: { id: club.id },
    });
  });

  test('a member can neither found nor join a second club', async () => {
    const other = await foundClub(t.server);
    const before = await dumpOf(t.server);
    await refused(t.runner.post('/clubs', newClub(t.server.setupCode)), 422);
    await refused(
      t.runner.post('/me/join', {
        joinCode: other.joinCode,
        displayName: 'Robin',
      }),
      422,
    );
    expect(await dumpOf(t.server)).toEqual(before);
  });

  test('only admins see the join code, and a new one replaces the old', async () => {
    expect(await ok(t.runner.get('/club'))).not.toHaveProperty('joinCode');
    const { joinCode } = await ok(t.club.admin.post('/club/join-code'));
    const newcomer = await signUp(t.server);
    await refused(
      newcomer.post('/me/join', {
        joinCode: t.club.joinCode,
        displayName: 'Jo',
      }),
      422,
      'joinCode',
    );
    const joined = await ok(
      newcomer.post('/me/join', {
        joinCode: joinCode.toLowerCase(),
        displayName: 'Jo',
      }),
    );
    expect(joined).toMatchObject({ clubId: t.club.id, displayName: 'Jo' });
  });
});

describe('sites, groups and roles', () => {
  test('a person is a manager exactly while a site names them, with no new sign-in', async () => {
    const { admin, manager, site, sessionFields } = t.club;
    const changed = await ok(
      admin.patch(`/sites/${site.id}`, { managerIds: [t.runner.id] }),
    );
    expect(changed).toMatchObject({
      name: 'Riverside',
      meetingPlace: 'By the bridge',
      managerIds: [t.runner.id],
    });
    expect((await ok(manager.get('/me'))).roles).toEqual(['runner']);
    await refused(manager.post('/sessions', sessionFields()), 403);
    await ok(t.runner.post('/sessions', sessionFields()));
    expect(
      (await ok(change(manager, { managedSiteIds: [site.id] }))).roles,
    ).toEqual(['runner', 'manager']);
  });

  test("another club's people, sites and groups can't be named", async () => {
    const other = await foundClub(t.server);
    const group = await other.addGroup('Theirs');
    await refused(
      t.club.admin.post('/sites', {
        name: 'Hill',
        managerIds: [other.manager.id],
      }),
      422,
      'managerIds',
    );
    await refused(
      change(t.runner, { managedSiteIds: [other.site.id] }),
      422,
      'managedSiteIds',
    );
    await refused(change(t.runner, { groupId: group.id }), 422, 'groupId');
    await refused(t.runner.patch('/me', { groupId: group.id }), 422, 'groupId');
  });

  test('a name is used once', async () => {
    await refused(
      t.club.admin.post('/sites', { name: 'river SIDE' }),
      422,
      'name',
    );
  });

  test('a runner picks a group, an admin can assign it, and deleting it empties it', async () => {
    const { admin, manager } = t.club;
    const group = await t.club.addGroup('Swifts', [t.runner]);
    expect((await ok(change(manager, { groupId: group.id }))).groupId).toBe(
      group.id,
    );
    await ok(admin.patch(`/groups/${group.id}`, { name: 'Swallows' }));
    expect(await ok(t.runner.get('/groups'))).toEqual([
      { ...group, name: 'Swallows' },
    ]);
    await ok(admin.delete(`/groups/${group.id}`));
    expect((await ok(t.runner.get('/me'))).groupId).toBeNull();
  });

  test('members are listed by name, whatever the case or accent', async () => {
    await t.club.addMember('émile');
    const members = await ok(t.club.admin.get('/members'));
    expect(members.map(member => member.displayName)).toEqual([
      'Ada Admin',
      'émile',
      'Max Manager',
      'Robin Runner',
    ]);
  });

  test('a club keeps one admin while it has other members', async () => {
    const { admin } = t.club;
    await refused(change(admin, { isAdmin: false }), 422);
    await refused(admin.delete(`/members/${admin.id}`), 422);
    await refused(admin.post('/me/deletion'), 422);

    await ok(change(t.runner, { isAdmin: true }));
    const stepDown = person =>
      person.patch(`/members/${person.id}`, { isAdmin: false });
    const replies = await Promise.all([stepDown(admin), stepDown(t.runner)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  });

  test("a club's last member may leave, which closes it to newcomers", async () => {
    const { admin, manager, joinCode } = t.club;
    await ok(manager.post('/me/deletion'));
    await ok(admin.delete(`/members/${t.runner.id}`));
    await ok(admin.post('/me/deletion'));
    await refused(
      t.runner.post('/me/join', { joinCode, displayName: 'Robin' }),
      422,
      'joinCode',
    );
  });
});

describe('leaving', () => {
  /** The manager, with a race, a past attendance, a future seat that the runner waits for, and an update. */
  async function activeManager() {
    const { manager, admin, sessionFields, site } = t.club;
    await ok(manager.patch('/me', { displayName: 'Quentin Zyzzyva' }));
    await t.club.addGroup('Swifts', [manager]);
    await addRace(manager, {
      name: 'Xylophone Dash',
      bib: 'XD-4711',
      isPublic: true,
    });
    const past = await ok(manager.post('/sessions', sessionFields()));
    await ok(register(manager, past));
    await ok(mark(manager, past, manager, 'present'));
    await ok(
      manager.post('/series', {
        ...sessionFields(),
        weekdays: [5],
        startTime: '07:00',
        firstDate: '2027-03-01',
      }),
    );
    await ok(
      manager.post('/updates', {
        siteId: site.id,
        title: 'Hello',
        body: 'Bring a torch.',
      }),
    );
    t.server.clock.advance(4 * DAY_MS);
    await t.server.runJobs();
    const future = await t.club.addSession({ capacity: 1 });
    await ok(register(manager, future));
    await ok(waitFor(t.runner, future));
    return { past, future, report: await ok(admin.get('/reports')) };
  }

  test('a removed member keeps their races, loses seats and roles, and can join again', async () => {
    const { manager, admin, joinCode } = t.club;
    const { future, report } = await activeManager();
    await ok(admin.delete(`/members/${manager.id}`));

    expect(await ok(manager.get('/me'))).toMatchObject({
      club: null,
      groupId: null,
      roles: ['runner'],
    });
    expect(await ok(manager.get('/races'))).toHaveLength(1);
    expect((await viewOf(t.runner, future)).myStatus).toBe('registered');
    expect(await ok(admin.get('/reports'))).toEqual(report);
    expect(
      (await ok(manager.post('/me/join', { joinCode, displayName: 'Max' })))
        .roles,
    ).toEqual(['runner']);
  });

  test('a deletion request at once hides the profile, ends sign-ins and frees seats', async () => {
    const { manager, admin } = t.club;
    const { past, future } = await activeManager();
    await ok(manager.post('/me/deletion'));

    await refused(manager.get('/me'), 401);
    expect(JSON.stringify(await ok(admin.get('/members')))).not.toContain(
      manager.id,
    );
    expect(await statusesOf(admin, past)).toEqual({
      'Former member': 'present',
    });
    expect((await viewOf(t.runner, future)).myStatus).toBe('registered');
    expect((await signUp(t.server, manager.email)).id).not.toBe(manager.id);
  });

  test('after erasure no table holds the person, and report totals stand', async () => {
    const { manager, admin } = t.club;
    const { report } = await activeManager();
    const traces = [
      manager.id,
      manager.email,
      'zyzzyva',
      'xylophone',
      'xd-4711',
    ];
    const found = async () => {
      const dump = JSON.stringify(await dumpOf(t.server)).toLowerCase();
      return traces.filter(trace => dump.includes(trace));
    };
    expect(await found()).toEqual(traces);

    await ok(manager.post('/me/deletion'));
    await t.server.runJobs();
    expect(await found()).toEqual([]);
    expect(report.attendance).toBe(1);
    expect(await ok(admin.get('/reports'))).toEqual(report);
  });

  test('a sign-up that races a removal leaves no seat held', async () => {
    const session = await t.club.addSession();
    const runners = await t.club.addMembers(8);
    await Promise.all(
      runners.flatMap(runner => [
        register(runner, session),
        ok(t.club.admin.delete(`/members/${runner.id}`)),
      ]),
    );
    expect((await viewOf(t.runner, session)).seatsTaken).toBe(0);
  });
});
