import { addDays, countOf } from '@running-club/core';
import dayjs from 'dayjs';

import { serverClock } from '@/api/serverClock';

const DAY_FORMAT = 'YYYY-MM-DD';

// dayjs reads a bare day as local midnight, so these never shift it.
export const shortDay = (day: string) => dayjs(day).format('D MMM');
export const fullDay = (day: string) => dayjs(day).format('D MMM YYYY');
export const weekdayAndDay = (day: string) => dayjs(day).format('ddd D MMM');
export const spokenDay = (day: string) => dayjs(day).format('dddd D MMMM YYYY');
export const monthName = (month: string) =>
  dayjs(`${month}-01`).format('MMMM YYYY');

export const monthOf = (day: string) => day.slice(0, 7);

export const addMonths = (month: string, count: number) =>
  dayjs(`${month}-01`).add(count, 'month').format('YYYY-MM');

/** Monday first, as `weekdayOf` counts them from 1. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Today in the phone's time zone. */
export const phoneToday = () => dayjs(serverClock.now()).format(DAY_FORMAT);

export const phoneTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** The day and time that clocks in `timeZone` show at an instant. */
export function wallClock(instant: number, timeZone: string) {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);
  // en-GB writes day, month, year, hour and minute in that order.
  const [day, month, year, hour, minute] = clock.format(instant).match(/\d+/g)!;
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dayHeading(day: string, today: string): string {
  if (day === today) {
    return 'Today';
  }
  return day === addDays(today, 1)
    ? 'Tomorrow'
    : dayjs(day).format('dddd D MMMM');
}

/** An instant on the phone's own clock. */
export const dayAndTime = (instant: string) =>
  dayjs(instant).format('ddd D MMM, HH:mm');

/** "12 days", "7 months", "3 years". */
export function lengthOfDays(days: number): string {
  if (days < 60) {
    return days === 0 ? 'less than a day' : countOf(days, 'day');
  }
  return days < 730
    ? countOf(Math.round(days / 30.44), 'month')
    : countOf(Math.round(days / 365.25), 'year');
}

export const phoneClock = (instant: number) =>
  dayjs(instant).format(`${DAY_FORMAT} HH:mm`);
