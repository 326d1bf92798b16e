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
import { pushGateway, type NotificationPermission } from '@/device/push';
import { createQueue } from '@/device/queue';
import { storage } from '@/device/storage';

import { me } from './account';
import { inbox } from './notices';
import { upcomingSessions } from './sessions';

/** Older unread notices wait in the inbox without a notification. */
const NEWS_FOR_MS = 7 * DAY_MS;
const SIGNED_IN_AT_KEY = 'notifications.v1.since';

export const useNotificationPermission = create<{
  permission?: NotificationPermission;
}>(() => ({}));

/** Notices from before a sign-in wait in the inbox, since an earlier sign-in may have shown them. */
export const skipEarlierNotices = () =>
  storage.set(SIGNED_IN_AT_KEY, String(serverClock.now()));

export async function forgetNotifications() {
  await Promise.all([
    pushGateway.registerDevice(null),
    storage.remove([SIGNED_IN_AT_KEY]),
  ]);
}

/** Undefined until the sessions are known. */
function myReminders(): Reminder[] | undefined {
  const account = me.peek();
  if (!account?.club || !account.preferences.reminders) {
    return [];
  }
  return upcomingSessions
    .peek()
    ?.filter(session => session.myStatus === 'registered')
    .filter(session => !closedReason(session, serverClock.now()))
    .flatMap(remindersFor);
}

/** A reminder goes stale when its session moves, starts or is given up, or the next one is due. */
function isStaleReminder(notice: Notice, reminders: Reminder[]): boolean {
  const own = reminders.find(({ id }) => id === notice.notificationId);
  return (
    !own ||
    reminders.some(
      ({ sessionId, dueAt }) =>
        sessionId === own.sessionId &&
        dueAt > own.dueAt &&
        dueAt <= serverClock.now(),
    )
  );
}

async function showNews() {
  const signedInAt = Number(await storage.get(SIGNED_IN_AT_KEY));
  const since = Math.max(signedInAt, serverClock.now() - NEWS_FOR_MS);
  const reminders = myReminders() ?? [];
  const news = (inbox.peek() ?? [])
    .filter(({ read, createdAt }) => !read && Date.parse(createdAt) >= since)
    .filter(
      notice =>
        notice.kind !== 'reminder' || !isStaleReminder(notice, reminders),
    );
  for (const notice of news.reverse()) {
    const { notificationId: id, kind, title, body, sessionId } = notice;
    if (id) {
      await pushGateway.show({ id, kind, title, body, sessionId });
    }
  }
}

async function alignWithStores() {
  const preferences = me.peek()?.preferences;
  if (!preferences) {
    return;
  }
  await pushGateway.setPrefs(preferences.reminders, preferences.updates);
  const reminders = myReminders();
  if (reminders) {
    await pushGateway.schedule(
      reminders.map(reminder => ({
        ...reminder,
        dueAt: serverClock.toDeviceTime(reminder.dueAt),
      })),
    );
  }
  await showNews();
}

const inTurn = createQueue();
let nextUpdate: Promise<void> | undefined;

/**
 * Brings the device's notifications in line with the stores. Calls made during
 * an update share the one after it, and the gateway shows each id once.
 */
export function updateNotifications() {
  return (nextUpdate ??= inTurn(() => {
    nextUpdate = undefined;
    return alignWithStores();
  }));
}

async function notePermission(asked: Promise<NotificationPermission>) {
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

/** Uses no timer, because timers stop once the app leaves the foreground. */
export function keepNotificationsUpdated() {
  let lastReminders: string | undefined;
  function update() {
    lastReminders = JSON.stringify(myReminders());
    updateNotifications().catch(reportCrash);
  }
  // Seat counts change in bursts, and mostly change no reminder.
  function updateIfRemindersChanged() {
    if (JSON.stringify(myReminders()) !== lastReminders) {
      update();
    }
  }
  const stops = [
    me.subscribe(update),
    inbox.subscribe(update),
    useNotificationPermission.subscribe(update),
    upcomingSessions.subscribe(updateIfRemindersChanged),
  ];
  return () => stops.forEach(stop => stop());
}
