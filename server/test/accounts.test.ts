import { DAY_MS, HOUR_MS, meSchema, MINUTE_MS } from '@running-club/core';
import { describe, expect, test } from 'vitest';

import { addRace, ok, PASSWORD, request, signUp } from './club';
import {
  dumpOf,
  noticesOf,
  refused,
  startFrozen,
  freshClubPerTest,
} from './support';

const t = freshClubPerTest();
const post = (path, body) => request(t.server, 'POST', path, body);
const login = (email, password = PASSWORD) =>
  post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const me = ({ accessToken }) =>
  request(t.server, 'GET', '/me', undefined, accessToken);
const issueCode = () =>
  ok(t.club.admin.post(`/members/${t.runner.id}/reset-code`));
const reset = code =>
  post('/auth/reset', {
    email: t.runner.email,
    code,
    password: 'a new password',
  });

describe('signing up and in', () => {
  test('an e-mail address is one account in any letter case', async () => {
    await signUp(t.server, ' Zoe@Example.ORG ');
    const tokens = await ok(login('ZOE@example.org'));
    expect((await ok(me(tokens))).email).toBe('zoe@example.org');
    await refused(
      post('/auth/signup', { email: 'zoe@EXAMPLE.org', password: PASSWORD }),
      422,
      'email',
    );
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    expect(await refused(login(t.runner.email, 'wrong'), 401)).toEqual(
      await refused(login('nobody@example.org'), 401),
    );
  });

  test('only hashes of passwords and refresh tokens are stored', async () => {
    const dump = JSON.stringify(await dumpOf(t.server));
    expect(dump).toContain('$argon2id$');
    expect(dump).not.toContain(PASSWORD);
    expect(dump).not.toContain(t.runner.tokens.refreshToken);
  });

  test('an account without a club has a profile and races, and no club routes', async () => {
    const loner = await signUp(t.server);
    expect(meSchema.parse(await ok(loner.get('/me')))).toMatchObject({
      club: null,
      roles: ['runner'],
    });
    expect(await addRace(loner)).toMatchObject({ isPr: true });
    await refused(loner.get('/sessions'), 403);
    await ok(loner.post('/me/deletion'));
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    t.server.clock.advance(15 * MINUTE_MS - 1000);
    await ok(me(t.runner.tokens));
    t.server.clock.advance(1000);
    await refused(me(t.runner.tokens), 401);
  });

  test("another server's token, or an altered one, is refused", async () => {
    const stranger = await signUp(await startFrozen());
    await refused(me(stranger.tokens), 401);
    const [header, , signature] = t.runner.tokens.accessToken.split('.');
    const [, claims] = t.club.admin.tokens.accessToken.split('.');
    await refused(
      me({ accessToken: [header, claims, signature].join('.') }),
      401,
    );
  });

  test('a refresh token retires once its successor is used', async () => {
    const second = await ok(refresh(t.runner.tokens));
    expect(second.refreshToken).not.toBe(t.runner.tokens.refreshToken);
    const third = await ok(refresh(second));
    await refused(refresh(t.runner.tokens), 401);
    await ok(refresh(third));
  });

  test('a refresh whose reply was lost can be retried hours later', async () => {
    await ok(refresh(t.runner.tokens));
    t.server.clock.advance(9 * HOUR_MS);
    const retried = await ok(refresh(t.runner.tokens));
    expect((await me(await ok(refresh(retried)))).status).toBe(200);
  });

  test('concurrent refreshes agree', async () => {
    const pairs = await Promise.all(
      [1, 2, 3].map(() => ok(refresh(t.runner.tokens))),
    );
    expect(new Set(pairs.map(pair => pair.refreshToken)).size).toBe(1);
    await ok(refresh(pairs[0]));
  });

  test('signing out ends that sign-in at once, and no other', async () => {
    const tablet = await ok(login(t.runner.email));
    expect((await post('/auth/logout', t.runner.tokens)).status).toBe(204);
    await refused(me(t.runner.tokens), 401);
    await refused(refresh(t.runner.tokens), 401);
    await ok(me(tablet));
  });

  test('a sign-in unused for 180 days expires, and is pruned', async () => {
    t.server.clock.advance(180 * DAY_MS);
    await refused(refresh(t.runner.tokens), 401);
    await t.server.runJobs();
    expect((await dumpOf(t.server)).signIns).toEqual([]);
  });
});

describe('passwords', () => {
  test('a change needs the current password, and ends other sign-ins', async () => {
    const tablet = await ok(login(t.runner.email));
    const change = currentPassword =>
      t.runner.post('/me/password', {
        currentPassword,
        newPassword: 'a new password',
      });
    await refused(change('wrong'), 422, 'currentPassword');
    expect((await change(PASSWORD)).status).toBe(204);
    await ok(me(t.runner.tokens));
    await refused(me(tablet), 401);
    await refused(login(t.runner.email), 401);
    await ok(login(t.runner.email, 'a new password'));
  });

  test('a reset code works once, ends other sign-ins and leaves a notice', async () => {
    const { code } = await issueCode();
    const replies = await Promise.all([reset(code.toLowerCase()), reset(code)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
    await refused(me(t.runner.tokens), 401);
    t.runner.tokens = replies.find(reply => reply.status === 200)!.body;
    expect(await noticesOf(t.runner, 'password_reset')).toHaveLength(1);
    await ok(login(t.runner.email, 'a new password'));
  });

  test('a reset code expires', async () => {
    const { code, expiresAt } = await issueCode();
    t.server.clock.set(expiresAt);
    await refused(reset(code), 422, 'code');
  });
});

describe('rate limits', () => {
  async function failTenTimes(attempt, status) {
    for (let count = 0; count < 10; count++) {
      await refused(attempt(), status);
    }
  }

  test('ten failed sign-ins hold up that account for 15 minutes, and no other', async () => {
    await failTenTimes(() => login(t.runner.email, 'wrong'), 401);
    const reply = await login(t.runner.email);
    expect([reply.status, reply.headers.get('retry-after')]).toEqual([
      429,
      '900',
    ]);
    await ok(login(t.club.admin.email));
    t.server.clock.advance(15 * MINUTE_MS);
    await ok(login(t.runner.email));
  });

  test('guesses sent all at once get only ten answers', async () => {
    const replies = await Promise.all(
      Array.from({ length: 30 }, () => login(t.runner.email, 'wrong')),
    );
    expect(replies.filter(reply => reply.status !== 429)).toHaveLength(10);
  });

  test('wrong reset, join and setup codes are limited', async () => {
    const [joiner, founder] = [await signUp(t.server), await signUp(t.server)];
    const attempts = [
      () => reset('WRONG'),
      () => joiner.post('/me/join', { joinCode: 'WRONG', displayName: 'Jo' }),
      () =>
        founder.post('/clubs', {
          setupCode: 'WRONG',
          name: 'X',
          timeZone: 'UTC',
          displayName: 'Jo',
        }),
    ];
    for (const attempt of attempts) {
      await failTenTimes(attempt, 422);
      await refused(attempt(), 429);
    }
  });

  test('100 runners can sign up and join from one address', async () => {
    await t.club.addMembers(100);
    expect(await ok(t.club.admin.get('/members'))).toHaveLength(103);
  });

  test('RATE_LIMITS=off lifts them', async () => {
    const server = await startFrozen({ env: { RATE_LIMITS: 'off' } });
    const attempt = () =>
      request(server, 'POST', '/auth/login', {
        email: 'a@example.org',
        password: 'wrong',
      });
    await failTenTimes(attempt, 401);
    await refused(attempt(), 401);
  });
});
