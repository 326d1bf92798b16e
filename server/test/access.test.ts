import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';

import { foundClub, ok, request } from './club';
import { addressOf, buildScene, routeTable } from './routeTable';
import { dumpOf, startFrozen } from './support';

test('every route has a row in the table', async () => {
  const routes: string[] = [];
  const collect = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) =>
      routes.push(`${method} ${url}`),
    );
  subscribe('fastify.initialization', collect);
  const server = await startFrozen({ webRoot: '' });
  unsubscribe('fastify.initialization', collect);

  const rows = Object.keys(routeTable(await buildScene(server)));
  expect(routes.filter(route => !route.startsWith('HEAD')).sort()).toEqual(
    rows.sort(),
  );
});

test("every route, as a runner, another site's manager, another club's admin, a stranger and a deleted account", async () => {
  const server = await startFrozen();
  const scene = await buildScene(server);
  const [runner, otherManager, deleted] = await scene.club.addMembers(3);
  await scene.club.addSite('Hilltop', [otherManager]);
  await ok(deleted.post('/me/deletion'));
  const otherAdmin = (await foundClub(server)).admin;
  const tokens = [runner, otherManager, otherAdmin, undefined, deleted].map(
    person => person?.tokens.accessToken,
  );

  for (const [route, row] of Object.entries(routeTable(scene))) {
    const { method, path } = addressOf(route, scene, row.query);
    const statuses: number[] = [];
    for (const token of tokens) {
      const before = await dumpOf(server);
      const reply = await request(server, method, path, row.body, token);
      statuses.push(reply.status);
      if (reply.status >= 400) {
        expect
          .soft(await dumpOf(server), `${route} changed data`)
          .toEqual(before);
      }
      if (token === otherAdmin.tokens.accessToken && !row.public) {
        expect
          .soft(JSON.stringify(reply.body), route)
          .not.toMatch(
            new RegExp(
              `${scene.owner.id}|${scene.club.id}|${scene.club.site.id}`,
            ),
          );
      }
    }
    const outsider = row.public ? row.statuses[0] : 401;
    expect.soft(statuses, route).toEqual([...row.statuses, outsider, outsider]);
  }
});
