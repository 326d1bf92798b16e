/* eslint-env browser */
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { startWorld } from './browser';
import { addLongestRace, LONG_RACE_NAME } from './tour/club';
import { fitFaults } from './tour/faults';

/** The colours in the picture's outer 12 pixels, where anything cut would show. */
async function coloursAtEdge(bytes) {
  const picture = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
  const { width, height } = picture;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(picture, 0, 0);
  const strips = [
    [0, 0, width, 12],
    [0, height - 12, width, 12],
    [0, 0, 12, height],
    [width - 12, 0, 12, height],
  ].map(strip => new Uint32Array(context.getImageData(...strip).data.buffer));
  return new Set(strips.flatMap(strip => [...strip])).size;
}

test.each([
  ['an 80-character name', LONG_RACE_NAME],
  ['80 of the widest letter', 'W'.repeat(80)],
])(
  'the share card of %s is a PNG 1,080 pixels wide with nothing cut',
  async (_, name) => {
    expect(name).toHaveLength(80);
    const world = await startWorld();
    const club = await world.foundClub();
    const runner = await club.addMember(
      'Wilhelmina Featherstonehaugh-Marchmont W',
    );
    await addLongestRace(runner, { name, date: '2024-09-28' });
    const app = await world.openAs(runner, { width: 320 });
    await app.tap(/, PR/);
    await app.tap('Share');
    const download = app.page.waitForEvent('download');
    await app.tap('Share image');
    const png = readFileSync(await (await download).path());

    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
    await app.see(name);
    expect(await fitFaults(app.page)).toEqual([]);
    expect(await app.page.evaluate(coloursAtEdge, [...png])).toBe(1);
  },
);
