import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { addRace, ok } from './club';
import { freshClubPerTest } from './support';

const world = freshClubPerTest();

async function preview(file, query = '') {
  const response = await fetch(
    `${world.server.url}/races/import/preview${query}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/octet-stream',
        authorization: `Bearer ${world.runner.tokens.accessToken}`,
      },
      body: file,
    },
  );
  return { status: response.status, ...(await response.json()) };
}

const CLEAN =
  'Race,Date,Distance (km),Bib,Official time\nCôte d’Or,2026-06-14,7.5,007,0:41:05\n';

test.each([
  ['a clean file', CLEAN],
  [
    'a spreadsheet',
    '\ufeffMine;;\r\n;;\r\nDATE;event name;km;Chip Time;Race number\r\n14.06.2026;Côte d’Or;7,5;41:05;007\r\n;;;;\r\n',
  ],
  ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16')],
  ['a spelled-out date', CLEAN.replace('2026-06-14', '"Sun, June 14th, 2026"')],
])('%s reads the same', async (_, file) => {
  expect(await preview(file)).toMatchObject({
    questions: [],
    rows: [
      {
        name: 'Côte d’Or',
        date: '2026-06-14',
        distanceKm: 7.5,
        officialTimeSec: 2465,
        bib: '007',
        ticked: true,
      },
    ],
  });
});

test('an accent far down a long UTF-8 file reads right', async () => {
  const plain = 'Park run,2026-06-14,5,7,0:25:05\n'.repeat(9000);
  const { rows } = await preview(CLEAN.replace('\n', `\n${plain}`));
  expect(rows.at(-1).name).toBe('Côte d’Or');
});

test('a file that does not name its alphabet says so, if it has accents', async () => {
  const polish = CLEAN.replace('Côte d’Or', 'Półmaraton Łódź');
  const noteOn = async file => (await preview(file)).note;
  expect(await noteOn(iconv.encode(polish, 'windows-1250'))).toContain('UTF-8');
  expect(await noteOn(polish)).toBeUndefined();
  expect(await noteOn(CLEAN.replace('Côte d’Or', 'Plain'))).toBeUndefined();
});

test.each([
  ['6,855', 21.1, 6855],
  ['6.855', 21.1, 6855],
  ['6\u00a0855', 21.1, 6855],
  ['12,345.6', 42.2, 12_346],
  ['12.345,0', 42.2, 12_345],
  ['1499.250', 5, 1500],
  ['12.345', 0.1, 13],
])('%s seconds over %d km is %d s', async (time, km, officialTimeSec) => {
  const file = `Race;Date;km;Time (seconds)\nA;2026-06-14;${km};${time}`;
  expect((await preview(file)).rows).toMatchObject([{ officialTimeSec }]);
});

test('what is ambiguous is asked, never guessed', async () => {
  const file = 'Name,Date,Distance,Time\nTen,03/04/2026,10,1:25:00\n';
  expect(await preview(file)).toMatchObject({
    questions: [{ key: 'unit' }, { key: 'dateOrder' }],
    rows: [{ date: null, distanceKm: null }],
  });
  expect(await preview(file, '?unit=mi&dateOrder=mdy')).toMatchObject({
    questions: [],
    rows: [{ date: '2026-03-04', distanceKm: 16.09344 }],
  });
});

test('minutes that a spreadsheet took for hours are put right, with a warning', async () => {
  const file =
    'Event,Run Date,Run Number,Time\nA,21/03/2026,212,31:12:00\nB,07/03/2026,388,22:40:00\n';
  const warning = expect.stringContaining('spreadsheet');
  expect((await preview(file, '?distanceKm=5')).rows).toMatchObject([
    { officialTimeSec: 1872, bib: '', warning },
    { officialTimeSec: 1360, date: '2026-03-07', warning },
  ]);
});

test('an activity export gives its runs, unticked', async () => {
  const file = `Activity Date,Activity Name,Activity Type,Elapsed Time,Distance,Distance
"Oct 18, 2026, 9:01:30 AM",Half,Run,6855,21.24,21243.6
"Oct 20, 2026, 6:10:00 PM",Pool,Swim,2400,"1,500",1500.0`;
  expect(await preview(file)).toMatchObject({
    leftOut: 1,
    questions: [],
    rows: [
      {
        date: '2026-10-18',
        distanceKm: 21.24,
        officialTimeSec: 6855,
        ticked: false,
      },
    ],
  });
});

test('an export holds no live formula and imports back unchanged', async () => {
  const races = [
    {
      name: '=1+2',
      date: '2026-05-03',
      distanceKm: 16.09344,
      officialTimeSec: 5100,
      bib: '+7',
      isPublic: true,
    },
    {
      name: '\'=a, "b"',
      date: '2026-05-02',
      distanceKm: 5,
      officialTimeSec: 81_600,
      bib: '007',
      isPublic: false,
    },
  ];
  await Promise.all(races.map(race => addRace(world.runner, race)));
  const csv = await ok(world.runner.get('/races/export.csv'));
  expect(csv).not.toMatch(/(^|,)"?[=+@-]/m);
  expect((await preview(csv)).rows).toMatchObject(races);
});

test.each([
  [
    'too many rows',
    CLEAN + 'A,2026-01-01,5,1,25:00\n'.repeat(20_000),
    413,
    /20,000 rows/,
  ],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'),
    422,
    /not a CSV/,
  ],
  ['an empty file', Buffer.alloc(0), 422, /empty/],
  ['an open quote', `${CLEAN}"A,2026-01-01,5,1,25:00\n`, 422, /Line 3/],
])('%s is refused with its cause', async (_, file, status, message) => {
  expect(await preview(file)).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});
