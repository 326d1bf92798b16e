import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  noticeSchema,
  remindersFor,
} from '@running-club/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { ok, register } from './club';
import {
  cancelSeat,
  iso,
  mark,
  noticesOf,
  refused,
  freshClubPerTest,
} from './support';

const t = freshClubPerTest();
const silence = person =>
  ok(person.put('/me/preferences', { reminders: false, updates: false }));

describe('reminders', () => {
  const reminderIds = async (person = t.runner) =>
    (await noticesOf(person, 'reminder')).map(notice => notice.notificationId);

  async function bookedSession() {
    const session = await t.club.addSession();
    await ok(register(t.runner, session));
    return session;
  }

  async function runAt(session, beforeStart) {
    t.server.clock.set(Date.parse(session.startAt) - beforeStart);
    await Promise.all([t.server.runJobs(), t.server.runJobs()]);
  }

  test('acceptance check 10: one push an hour before, and none with reminders off', async () => {
    const session = await t.club.addSession();
    const quiet = await t.club.addMember();
    await silence(quiet);
    t.server.clock.set(Date.parse(session.startAt) - 5 * HOUR_MS);
    await ok(register(t.runner, session));
    await ok(register(quiet, session));

    await runAt(session, HOUR_MS + 1);
    expect(await reminderIds()).toEqual([]);
    await runAt(session, HOUR_MS);
    expect(await reminderIds()).toEqual([remindersFor(session)[1].id]);
    expect(await reminderIds(quiet)).toEqual([null]);
  });

  test("both reminders come once, under the device's own ids", async () => {
    const session = await bookedSession();
    for (const before of [DAY_MS, 20 * HOUR_MS, HOUR_MS, MINUTE_MS]) {
      await runAt(session, before);
    }
    expect(await reminderIds()).toEqual(
      remindersFor(session)
        .map(({ id }) => id)
        .reverse(),
    );
  });

  test('after downtime only the latest is sent, and none once started', async () => {
    const missed = await bookedSession();
    t.server.clock.advance(30 * MINUTE_MS);
    const session = await bookedSession();
    await runAt(missed, 0);
    expect(await reminderIds()).toEqual([remindersFor(session)[1].id]);
  });

  test('they follow a move', async () => {
    const session = await bookedSession();
    await runAt(session, DAY_MS);
    const moved = await ok(
      t.club.manager.patch(`/sessions/${session.id}`, {
        startAt: iso(t.server.clock.now() + 5 * HOUR_MS),
      }),
    );
    await runAt(moved, 5 * HOUR_MS);
    await runAt(moved, HOUR_MS);
    expect(await reminderIds()).toEqual([
      remindersFor(moved)[1].id,
      remindersFor(session)[0].id,
    ]);
  });

  test('a cancelled seat or session gets none, and a cancellation always notifies', async () => {
    const [left, cancelled] = [await bookedSession(), await bookedSession()];
    await silence(t.runner);
    await ok(cancelSeat(t.runner, left));
    await ok(t.club.manager.post(`/sessions/${cancelled.id}/cancel`));
    await runAt(left, HOUR_MS);
    expect(await noticesOf(t.runner)).toMatchObject([
      { kind: 'cancelled', notificationId: expect.any(String) },
    ]);
  });
});

describe('updates', () => {
  const update = (fields = {}) => ({
    title: 'Track closed',
    body: 'Meet at the gate.',
    ...fields,
  });

  test("a site's update reaches its managers, and its runners of the last 90 days or ahead", async () => {
    const { manager, admin, site } = t.club;
    const [lapsed, walker, elsewhere] = await t.club.addMembers(3);
    await ok(register(lapsed, await t.club.addSession()));
    t.server.clock.advance(2 * DAY_MS);
    await ok(mark(manager, await t.club.addSession(), walker, 'walk_in'));
    t.server.clock.advance(92 * DAY_MS);
    await ok(register(t.runner, await t.club.addSession()));
    await ok(
      register(
        elsewhere,
        await t.club.addSession({ siteId: (await t.club.addSite('Hill')).id }),
      ),
    );

    expect(
      (await ok(manager.post('/updates', update({ siteId: site.id }))))
        .recipients,
    ).toBe(3);
    const inboxes = await Promise.all(
      [manager, walker, t.runner, lapsed, elsewhere, admin].map(person =>
        noticesOf(person),
      ),
    );
    expect(inboxes.map(inbox => inbox.length)).toEqual([1, 1, 1, 0, 0, 0]);
  });

  test('only admins write to the whole club, and a retry sends no second copy', async () => {
    await refused(t.club.manager.post('/updates', update()), 403);
    const once = update({ id: randomUUID() });
    await Promise.all(
      [1, 2].map(() => ok(t.club.admin.post('/updates', once))),
    );
    const [notice, ...rest] = noticeSchema
      .array()
      .parse(await noticesOf(t.runner));
    expect(notice).toMatchObject({
      ...update(),
      kind: 'update',
      read: false,
      notificationId: notice.id,
    });
    expect(rest).toEqual([]);
  });

  test('preferences silence the notification, and the notice is still in the inbox', async () => {
    await silence(t.runner);
    await ok(t.club.admin.post('/updates', update()));
    expect(await noticesOf(t.runner)).toMatchObject([{ notificationId: null }]);
  });

  test('only its owner can mark a notice read, and it is dropped after 180 days', async () => {
    await ok(t.club.admin.post('/updates', update()));
    const ids = (await noticesOf(t.runner)).map(notice => notice.id);
    await ok(t.club.admin.post('/me/notices/read', { ids }));
    expect(await noticesOf(t.runner)).toMatchObject([{ read: false }]);
    t.server.clock.advance(179 * DAY_MS);
    await ok(t.runner.post('/me/notices/read', { ids }));
    expect(await noticesOf(t.runner)).toMatchObject([{ read: true }]);
    t.server.clock.advance(DAY_MS);
    await t.server.runJobs();
    expect(await noticesOf(t.runner)).toEqual([]);
  });
});
