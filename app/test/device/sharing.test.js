import { Buffer } from 'node:buffer';

import { picker, resetPhone, shareSheet, viewShot } from '../fakes';
import { PLATFORMS, runOn } from './phone';

const CARD = { fileName: 'Mill Lane 5/10K', width: 1080, height: 1350 };

beforeEach(resetPhone);

test.each(PLATFORMS)(
  'the card has the asked size in pixels on %s',
  async os => {
    runOn(os);
    await require('@/device/share').shareViewAsImage({}, CARD);
    expect(viewShot.captures).toEqual([
      { format: 'png', width: 1080, height: 1350 },
    ]);
    expect(shareSheet.shared).toMatchObject([
      { fileName: 'Mill-Lane-5-10K.png', type: 'image/png' },
    ]);
  },
);

test('a text file is UTF-8 and keeps its byte order mark', async () => {
  const text = '\ufeffname\r\nZoë 🏃\r\n';
  await require('@/device/share').shareTextFile({
    fileName: 'races.csv',
    mimeType: 'text/csv',
    text,
  });
  expect(shareSheet.shared).toEqual([
    { fileName: 'races.csv', type: 'text/csv', bytes: Buffer.from(text) },
  ]);
});

test('closing the sheet is no error', async () => {
  const { shareText, shareViewAsImage } = require('@/device/share');
  shareSheet.closedByUser = true;
  await expect(shareViewAsImage({}, CARD)).resolves.toBeUndefined();
  await expect(shareText('Join us')).resolves.toBe('shared');
});

test("a picked file's bytes arrive as they are, in any encoding", async () => {
  const latin1 = Buffer.from('Zoë', 'latin1');
  picker.file = { name: 'races.csv', content: latin1 };
  const file = await require('@/device/files').pickCsvFile();
  expect(file).toMatchObject({ name: 'races.csv', size: 3 });
  expect(Buffer.from(await file.read())).toEqual(latin1);
});

test('closing the picker gives no file', async () => {
  expect(await require('@/device/files').pickCsvFile()).toBeNull();
});
