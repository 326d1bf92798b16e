import { HOUR_MS, signedUpSchema } from '@running-club/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ok, register } from './club';
import { expectExactRush } from './rush';
import {
  cancelSeat,
  mark,
  noticesOf,
  refused,
  statusesOf,
  freshClubPerTest,
  viewOf,
  waitFor,
} from './support';

const t = freshClubPerTest();
const setCapacity = (session, capacity) =>
  t.club.manager.patch(`/sessions/${session.id}`, { capacity });
const leaveLine = (person, session) =>
  person.delete(`/sessions/${session.id}/waitlist`);

/** One seat, which the runner holds, and three others waiting in order. */
async function fullSession() {
  const session = await t.club.addSession({ capacity: 1 });
  await ok(register(t.runner, session));
  const line = await t.club.addMembers(3);
  for (const person of line) {
    await ok(waitFor(person, session));
  }
  return { session, line };
}

const placesOf = (people, session) =>
  Promise.all(
    people.map(async person => {
      const { myStatus, myPlaceInLine } = await viewOf(person, session);
      return myPlaceInLine ?? myStatus;
    }),
  );

describe('signing up', () => {
  test('acceptance check 5: a full session answers "Full" and registers nobody', async () => {
    const session = await t.club.addSession({ capacity: 1 });
    const first = await register(t.runner, session);
    expect(first.status).toBe(201);
    expect(signedUpSchema.parse(first.body)).toMatchObject({
      seatsLeft: 0,
      myStatus: 'registered',
    });
    expect(
      await refused(register(await t.club.addMember('Late'), session), 409),
    ).toEqual({ code: 'full', message: 'Full' });
    expect(await statusesOf(t.club.manager, session)).toEqual({
      'Robin Runner': 'registered',
    });
  });

  test('500 taps at once on 50 seats give exactly 50', () =>
    expectExactRush(t.server, t.club, [t.server]));

  test('a double tap on the last seat succeeds twice and takes one', async () => {
    const session = await t.club.addSession({ capacity: 1 });
    const replies = await Promise.all([
      register(t.runner, session),
      register(t.runner, session),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 201]);
    expect(await register(t.runner, session)).toMatchObject({
      status: 200,
      body: { seatsTaken: 1 },
    });
  });

  test('a runner can cancel, twice over, and sign up again', async () => {
    const session = await t.club.addSession({ capacity: 1 });
    await ok(register(t.runner, session));
    await ok(cancelSeat(t.runner, session));
    expect(await ok(cancelSeat(t.runner, session))).toMatchObject({
      myStatus: 'cancelled',
      seatsLeft: 1,
    });
    expect((await register(t.runner, session)).status).toBe(201);
  });

  test('a started or cancelled session is 422 with the reason, even when full', async () => {
    const { session } = await fullSession();
    const cancelled = await t.club.addSession();
    await ok(t.club.manager.post(`/sessions/${cancelled.id}/cancel`));
    expect((await refused(register(t.runner, cancelled), 422)).code).toBe(
      'session_cancelled',
    );
    t.server.clock.set(session.startAt);
    for (const attempt of [
      register(t.club.admin, session),
      waitFor(t.club.admin, session),
      cancelSeat(t.runner, session),
    ]) {
      expect((await refused(attempt, 422)).code).toBe('session_started');
    }
  });

  test('capacity below the seats taken is refused, naming their number', async () => {
    const session = await t.club.addSession();
    await Promise.all(
      (await t.club.addMembers(3)).map(person => ok(register(person, session))),
    );
    expect(
      (await refused(setCapacity(session, 2), 422, 'capacity')).message,
    ).toContain('3 seats');
    expect((await ok(setCapacity(session, 3))).seatsLeft).toBe(0);
  });

  test('checking in frees no seat, and a walk-in may overfill', async () => {
    const { manager, admin } = t.club;
    const session = await t.club.addSession({ capacity: 1 });
    await ok(register(t.runner, session));
    await ok(mark(manager, session, t.runner, 'present'));
    await refused(register(admin, session), 409);
    await refused(cancelSeat(t.runner, session), 422);
    await ok(mark(manager, session, admin, 'walk_in'));
    expect(await ok(setCapacity(session, 1))).toMatchObject({
      seatsTaken: 2,
      seatsLeft: 0,
    });
  });
});

describe('waiting list', () => {
  test('it is only for a full session, and is no registration', async () => {
    await refused(waitFor(t.runner, await t.club.addSession()), 422);
    const { session, line } = await fullSession();
    expect(await ok(waitFor(line[0], session))).toMatchObject({
      myStatus: 'waiting',
      myPlaceInLine: 1,
      waitingCount: 3,
    });
    expect((await ok(waitFor(t.runner, session))).myStatus).toBe('registered');
    expect(Object.keys(await statusesOf(t.club.manager, session))).toEqual([
      'Robin Runner',
    ]);
    await ok(leaveLine(line[1], session));
    expect(await placesOf(line, session)).toEqual([1, null, 2]);
  });

  test('a freed or added seat goes to the first in line, with a notice', async () => {
    const { session, line } = await fullSession();
    t.server.clock.set(Date.parse(session.startAt) - 2 * HOUR_MS - 1);
    const [, newcomer] = await Promise.all([
      ok(cancelSeat(t.runner, session)),
      register(t.club.admin, session),
    ]);
    expect(newcomer.status).toBe(409);
    expect(await placesOf(line, session)).toEqual(['registered', 1, 2]);
    await ok(setCapacity(session, 2));
    expect(await placesOf(line, session)).toEqual([
      'registered',
      'registered',
      1,
    ]);
    expect(await noticesOf(line[1])).toMatchObject([
      { kind: 'promoted', sessionId: session.id },
    ]);
    expect(await noticesOf(line[2])).toEqual([]);
  });

  test('in the last 2 hours a seat is open to anyone, and those waiting are told', async () => {
    const { session, line } = await fullSession();
    t.server.clock.set(Date.parse(session.startAt) - 2 * HOUR_MS);
    expect((await ok(cancelSeat(t.runner, session))).seatsLeft).toBe(1);
    await ok(setCapacity(session, 2));
    expect(await noticesOf(line[0])).toMatchObject([{ kind: 'seat_open' }]);

    await ok(register(t.club.admin, session));
    await ok(register(line[2], session));
    expect(await placesOf(line, session)).toEqual([1, 2, 'registered']);
    await ok(cancelSeat(t.club.admin, session));
    expect(await noticesOf(line[0], 'seat_open')).toHaveLength(2);
  });

  test('moving a session later reopens its line', async () => {
    const { session, line } = await fullSession();
    t.server.clock.set(Date.parse(session.startAt) - HOUR_MS);
    await ok(cancelSeat(t.runner, session));
    await ok(
      t.club.manager.patch(`/sessions/${session.id}`, { date: '2027-02-10' }),
    );
    expect(await placesOf(line, session)).toEqual(['registered', 1, 2]);
  });
});

describe('any mix of sign-ups, cancellations, waiting and capacity changes', () => {
  const step = fc.record({
    action: fc.constantFrom(
      'register',
      'register',
      'cancel',
      'wait',
      'wait',
      'leave',
      'capacity',
    ),
    who: fc.nat(4),
    capacity: fc.integer({ min: 1, max: 3 }),
  });
  const steps = fc.array(step, { minLength: 12, maxLength: 30 });
  const ACTIONS = {
    register,
    cancel: cancelSeat,
    wait: waitFor,
    leave: leaveLine,
  };
  const perform = (people, session, { action, who, capacity }) =>
    action === 'capacity'
      ? setCapacity(session, capacity)
      : ACTIONS[action](people[who], session);

  /** What a fair doorkeeper with a notebook would do. */
  function applyToModel(model, { action, who, capacity }) {
    const isFull = model.seated.size >= model.capacity;
    if (action === 'register' && !isFull) {
      model.seated.add(who);
    } else if (action === 'wait' && isFull && !model.seated.has(who)) {
      model.line.add(who);
    } else if (action === 'cancel') {
      model.seated.delete(who);
    } else if (action === 'leave') {
      model.line.delete(who);
    } else if (action === 'capacity' && capacity >= model.seated.size) {
      model.capacity = capacity;
    }
    for (const next of [...model.line].slice(
      0,
      model.capacity - model.seated.size,
    )) {
      model.line.delete(next);
      model.seated.add(next);
    }
  }

  async function check(property) {
    const people = await t.club.addMembers(5);
    await fc.assert(
      fc.asyncProperty(steps, async run =>
        property(people, await t.club.addSession({ capacity: 2 }), run),
      ),
      { seed: 2027, numRuns: 15 },
    );
  }

  test('one at a time, matches a model in which nobody jumps the line', () =>
    check(async (people, session, run) => {
      const model = { capacity: 2, seated: new Set(), line: new Set() };
      for (const next of run) {
        await perform(people, session, next);
        applyToModel(model, next);
        const places = (await placesOf(people, session)).map(place =>
          place === 'cancelled' ? null : place,
        );
        const expected = people.map((_, who) =>
          model.seated.has(who)
            ? 'registered'
            : [...model.line].indexOf(who) + 1 || null,
        );
        expect(places).toEqual(expected);
      }
    }));

  test('all at once, never overbooks or leaves a seat free while someone waits', () =>
    check(async (people, session, run) => {
      const replies = await Promise.all(
        run.map(next => perform(people, session, next)),
      );
      expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
      const view = await viewOf(t.runner, session);
      const statuses = Object.values(await statusesOf(t.club.manager, session));
      expect(statuses.filter(status => status === 'registered')).toHaveLength(
        view.seatsTaken,
      );
      expect(view.seatsTaken).toBeLessThanOrEqual(view.capacity);
      expect(view.seatsLeft * view.waitingCount).toBe(0);
    }));
});
