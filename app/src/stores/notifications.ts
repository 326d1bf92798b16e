import {
  closedReason,
  DAY_MS,
  remindersFor,
  type Notice,
  type Reminder,
} from '@running-club/core';
import { create } from 'zustand';

import { serverClock } from '@/api/serverClock';
import { reportCrash } from '@/device/crashReports';
import { pushGateway } from '@/device/push';

import { me } from './account';
import { inbox } from './notices';
import { upcomingSessions } from './sessions';

/** Older unread notices wait in the inbox without a notification. */
const NEWS_FOR_MS = 7 * DAY_MS;

type Permission = Awaited<ReturnType<typeof pushGateway.permission>>;

export const useNotificationPermission = create<{ permission?: Permission }>(
  () => ({}),
);

function myReminders(): Reminder[] {
  return (upcomingSessions.peek() ?? [])
    .filter(session => session.myStatus === 'registered')
    .filter(session => !closedReason(session, serverClock.now()))
    .flatMap(remindersFor);
}

function isNews(notice: Notice, reminders: Reminder[]): boolean {
  if (notice.read) {
    return false;
  }
  // A reminder goes stale when its session moves, starts or is given up.
  return notice.kind === 'reminder'
    ? reminders.some(({ id }) => id === notice.notificationId)
    : serverClock.now() - Date.parse(notice.createdAt) < NEWS_FOR_MS;
}

/** Brings the device's notifications in line with the stores. The gateway shows each id once. */
export async function updateNotifications() {
  const preferences = me.peek()?.preferences;
  if (!preferences || !upcomingSessions.peek()) {
    return;
  }
  const reminders = preferences.reminders ? myReminders() : [];
  await pushGateway.setPrefs(preferences.reminders, preferences.updates);
  await pushGateway.schedule(
    reminders.map(reminder => ({
      ...reminder,
      dueAt: serverClock.toDeviceTime(reminder.dueAt),
    })),
  );
  for (const notice of [...(inbox.peek() ?? [])].reverse()) {
    const { notificationId: id, kind, title, body, sessionId } = notice;
    if (id && isNews(notice, reminders)) {
      await pushGateway.show({ id, kind, title, body, sessionId });
    }
  }
}

async function notePermission(asked: Promise<Permission>) {
  useNotificationPermission.setState({ permission: await asked });
}

export const checkNotificationPermission = () =>
  notePermission(pushGateway.permission()).catch(reportCrash);

/** Called where the reason is plain: on taking a seat, or from Profile. */
export async function askToNotify() {
  if (useNotificationPermission.getState().permission === 'undecided') {
    await notePermission(pushGateway.requestPermission()).catch(reportCrash);
  }
}

export const openNotificationSettings = pushGateway.openSettings;

export const onNotificationOpened: typeof pushGateway.onMessage = handler =>
  pushGateway.onMessage(handler);

/** Seat counts change in bursts, and mostly change no reminder. */
const SETTLE_MS = 200;

export function keepNotificationsUpdated() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateSoon() {
    timer ??= setTimeout(() => {
      timer = undefined;
      updateNotifications().catch(reportCrash);
    }, SETTLE_MS);
  }
  const stops = [me, inbox, upcomingSessions, useNotificationPermission].map(
    store => store.subscribe(updateSoon),
  );
  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}
