import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { startWorld } from './browser';
import { takeTour } from './tour';
import { accessFaults, fitFaults, installAxe } from './tour/faults';

function routesOfTheApp() {
  const router = readFileSync('app/src/router.tsx', 'utf8');
  const names = [...router.matchAll(/\.Screen\s+name="(\w+)"/g)];
  // Home only holds the tabs.
  return new Set(names.map(([, name]) => name).filter(name => name !== 'Home'));
}

test('every screen passes axe and fits a window 320 points wide', async () => {
  const { server, open } = await startWorld();
  const visited = new Set();
  const faults = [];
  await takeTour(
    server,
    () => open({ width: 320, prepare: installAxe }),
    async ({ route, name, page }) => {
      visited.add(route);
      const found = [...(await accessFaults(page)), ...(await fitFaults(page))];
      faults.push(...found.map(fault => `${name}: ${fault}`));
    },
  );
  expect(faults).toEqual([]);
  expect(visited).toEqual(routesOfTheApp());
}, 400_000);
