import { SERVER_TIME_HEADER } from '@running-club/core';
import { sql } from 'kysely';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { addRace, foundClub, ok, raceFields, request, signUp } from './club';
import { scratchDirectory } from './process';
import { NOW, refused, startFrozen } from './support';

test("every reply carries the server's clock", async () => {
  const server = await startFrozen();
  for (const path of ['/health', '/me', '/nowhere', '/%E0%A4%A']) {
    const { headers } = await request(server, 'GET', path);
    expect(headers.get(SERVER_TIME_HEADER), path).toBe(String(Date.parse(NOW)));
  }
});

test('a body must be JSON of a sane size, unless it is empty', async () => {
  const server = await startFrozen();
  const { manager } = await foundClub(server);
  async function post(path, type, body) {
    const headers = {
      authorization: `Bearer ${manager.tokens.accessToken}`,
      'content-type': type,
    };
    const reply = await fetch(server.url + path, {
      method: 'POST',
      headers,
      body,
    });
    return [reply.status, (await reply.json()).code];
  }
  expect(await post('/races', 'application/json', '{"name":')).toEqual([
    400,
    'malformed',
  ]);
  expect(await post('/races', 'application/json', '')).toEqual([
    400,
    'invalid',
  ]);
  expect(await post('/races', 'text/plain', 'hello')).toEqual([
    415,
    'unsupported_type',
  ]);
  expect(await post('/races', 'application/json', ' '.repeat(65_537))).toEqual([
    413,
    'too_large',
  ]);
  expect(
    await post('/me/calendar', 'application/x-www-form-urlencoded', ''),
  ).toEqual([200, undefined]);
});

test('the OpenAPI description comes from the schemas', async () => {
  const { paths } = await ok(
    request(await startFrozen(), 'GET', '/openapi.json'),
  );
  const { security, requestBody } = paths['/races'].post;
  expect(security).toEqual([{ accessToken: [] }]);
  expect(
    requestBody.content['application/json'].schema.properties.name.maxLength,
  ).toBe(80);
  expect(paths['/auth/login'].post.security).toEqual([]);
});

test('the browser build is served precompressed, with lasting assets and a policy that suits it', async () => {
  const webRoot = scratchDirectory();
  mkdirSync(join(webRoot, 'assets'));
  writeFileSync(join(webRoot, 'index.html'), '<p>App</p>');
  writeFileSync(join(webRoot, 'assets/app.js'), 'plain');
  writeFileSync(join(webRoot, 'assets/app.js.gz'), gzipSync('packed'));
  const server = await startFrozen({ webRoot });

  const page = await request(server, 'GET', '/');
  expect([page.body, page.headers.get('cache-control')]).toEqual([
    '<p>App</p>',
    'no-cache',
  ]);
  expect(page.headers.get('content-security-policy')).toContain(
    "style-src 'self' 'unsafe-inline'",
  );
  expect(page.headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure-requests',
  );
  const script = await request(server, 'GET', '/assets/app.js');
  expect([script.body, script.headers.get('cache-control')]).toEqual([
    'packed',
    expect.stringContaining('immutable'),
  ]);
  await refused(request(server, 'GET', '/assets/gone.js'), 404);
});

test('a failure is logged without tokens or personal data', async () => {
  let log = '';
  const server = await startFrozen({
    logStream: { write: line => (log += line) },
  });
  const { manager } = await foundClub(server);
  const { path } = await ok(manager.post('/me/calendar'));
  await sql`drop table registrations`.execute(server.db);
  await sql`create unique index one_name on races (name)`.execute(server.db);
  await addRace(manager, { name: 'Private Dash' });

  await refused(request(server, 'GET', path), 500);
  await refused(
    manager.post('/races', raceFields({ name: 'Private Dash' })),
    500,
  );
  expect(log).toContain('/calendar/:secret.ics');
  for (const secret of [
    path,
    manager.tokens.accessToken,
    manager.email,
    'Private Dash',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('a full SQLite database answers 503, loses nothing, and recovers', async () => {
  const server = await startFrozen({
    env: { DATA_DIR: scratchDirectory() },
    logStream: { write() {} },
  });
  const runner = await signUp(server);
  const changes = Array.from({ length: 200 }, () => ({
    id: crypto.randomUUID(),
    updatedAt: NOW,
    race: raceFields(),
  }));
  await addRace(runner);

  await sql`pragma max_page_count = 1`.execute(server.db);
  await refused(runner.post('/races/sync', { changes }), 503);
  expect(await ok(runner.get('/races'))).toHaveLength(1);
  await sql`pragma max_page_count = 100000`.execute(server.db);
  await ok(runner.post('/races/sync', { changes }));
  expect(await ok(runner.get('/races'))).toHaveLength(201);
});
