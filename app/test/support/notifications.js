/* eslint-env jest */
import { HOUR_MS } from '@running-club/core';

import { ok } from '../../../server/test/club';
import { notifications } from '../fakes';
import { eventually, findAll, openTab, tap } from './screen';

export const hoursBefore = (session, hours) =>
  Date.parse(session.startAt) - hours * HOUR_MS;

export const shownTitles = () => notifications.shown.map(({ title }) => title);

export const expectShown = titles =>
  eventually(() => expect(shownTitles()).toEqual(titles));

/** Waits until the phone's alarms are set for these moments, to the minute, and no others. */
export function expectAlarms(moments) {
  const minutesOff = () =>
    [...notifications.scheduled.values()]
      .map(({ dueAt }) => dueAt)
      .sort((a, b) => a - b)
      .map((dueAt, n) => Math.round(Math.abs(dueAt - moments[n]) / 60_000));
  return eventually(() => expect(minutesOff()).toEqual(moments.map(() => 0)));
}

export const expectBothAlarms = session =>
  expectAlarms([hoursBefore(session, 24), hoursBefore(session, 1)]);

export async function takeSeat({ title }) {
  await openTab('Sessions');
  await tap(`Sign up: ${title}`);
  await findAll('button', `Cancel: ${title}`);
}

export const sendUpdate = ({ admin }, title) =>
  ok(admin.post('/updates', { title, body: 'Bring a head torch.' }));

export const expectUnread = count =>
  findAll('button', `Inbox, ${count} unread`);
