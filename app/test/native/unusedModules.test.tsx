import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, render, screen } from '@testing-library/react-native';

import { UNUSED_MODULES } from '../../scripts/unusedModules';
import { inApp, inPackages, matches, read } from './project';

// Empty here what Metro empties in the phone bundles.
for (const { importer, imports } of UNUSED_MODULES) {
  for (const name of imports) {
    const target = name.startsWith('.')
      ? path.join(inPackages(importer), '..', name)
      : name;
    jest.doMock(target, () => ({ __esModule: true }));
  }
}

jest.useFakeTimers();
jest.setTimeout(60_000);

test.each(UNUSED_MODULES)(
  '$importer still has the imports that are listed',
  ({ importer, imports }) => {
    const actual = matches(read(inPackages(importer)), /from ['"](.+)['"]/g);
    expect(actual).toEqual(expect.arrayContaining(imports));
  },
);

test.each(['react-native-calendars', 'react-native-gifted-charts'])(
  'the app imports nothing from %s that is emptied',
  library => {
    const source = readdirSync(inApp('src'), { recursive: true })
      .filter(file => /\.tsx?$/.test(file))
      .map(file => read(`src/${file}`))
      .join('\n');
    const imported = matches(
      source,
      new RegExp(`import \\{([^}]*)\\} from '${library}'`, 'g'),
    )
      .flatMap(list => list.split(','))
      .map(name => name.trim())
      .filter(name => name && !name.startsWith('type '))
      .map(name => name.split(' ')[0]);
    expect(imported.filter(name => !require(library)[name])).toEqual([]);
  },
);

test('the calendar, the bar chart and the QR code draw without the emptied modules', () => {
  const { Agenda, Calendar } = require('react-native-calendars');
  const { BarChart, PieChart } = require('react-native-gifted-charts');
  const QrCode = require('react-native-qrcode-svg').default;
  expect([Agenda, PieChart]).toEqual([undefined, undefined]);

  render(
    <>
      <Calendar current="2027-01-06" />
      <BarChart data={[{ value: 12, label: 'Week 1' }]} />
      <QrCode value="v1.a" testID="code" />
    </>,
  );
  act(() => jest.runOnlyPendingTimers());

  const includingHidden = { includeHiddenElements: true };
  expect(screen.getByText('January 2027', includingHidden)).toBeTruthy();
  expect(screen.getByText('Week 1')).toBeTruthy();
  expect(screen.getByTestId('code')).toBeTruthy();
});
