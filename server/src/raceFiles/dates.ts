import { addDays, field, searchKey } from '@running-club/core';

export type DateOrder = 'dmy' | 'mdy';

/** A cell's date if the day comes first, and if the month does. Most spellings give both the same. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'].flatMap(
  locale => {
    const names = new Intl.DateTimeFormat(locale, {
      month: 'long',
      timeZone: 'UTC',
    });
    return Array.from({ length: 12 }, (_, index) => ({
      name: searchKey(names.format(Date.UTC(2000, index))),
      month: index + 1,
    }));
  },
);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? */i;
const TIME_OF_DAY = /(?:T|,? +(?:at +)?)\d{1,2}:\d\d.*$/i;

/** Spreadsheets count days from here. */
const SERIAL_EPOCH = '1899-12-30';

function monthNamed(word: string): number {
  const key = searchKey(word);
  const named = MONTH_NAMES.find(
    ({ name }) => key.length > 2 && name.startsWith(key),
  );
  return named?.month ?? 0;
}

function calendarDay(
  year: string,
  month: string | number,
  day: string,
  today: string,
) {
  const rest = [month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  // Races are in the past, so a two-digit year is the latest that isn't ahead.
  const century = `20${year}` <= today.slice(0, 4) ? '20' : '19';
  return field.day.safeParse(
    `${year.length === 2 ? century : ''}${year}-${rest}`,
  ).data;
}

const unambiguous = (day: string | undefined) => ({ dmy: day, mdy: day });

export function readDate(cell: string, today: string): DateReadings {
  const text = cell.slice(0, 80).replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return unambiguous(addDays(SERIAL_EPOCH, parseInt(text, 10)));
  }
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|de)\b(?!\p{L})/giu, '')
    .match(/\d+|[\p{L}\p{M}]+/gu);
  if (parts?.length !== 3) {
    return {};
  }
  const [first, second, third] = parts as [string, string, string];
  const isNumber = (part: string) => /^\d/.test(part);
  const secondAsMonth = isNumber(second) ? second : monthNamed(second);
  if (/^\d{4}$/.test(first)) {
    return unambiguous(calendarDay(first, secondAsMonth, third, today));
  }
  const dmy = calendarDay(third, secondAsMonth, first, today);
  if (!isNumber(second)) {
    return unambiguous(dmy);
  }
  return isNumber(first)
    ? { dmy, mdy: calendarDay(third, first, second, today) }
    : unambiguous(calendarDay(third, monthNamed(first), second, today));
}

/** The order that a file's dates prove, or undefined when the runner must say. */
export function provenOrder(dates: DateReadings[]): DateOrder | undefined {
  const dayFirst = dates.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = dates.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst !== monthFirst) {
    return dayFirst ? 'dmy' : 'mdy';
  }
  return dates.every(({ dmy, mdy }) => dmy === mdy) ? 'dmy' : undefined;
}
