import type { Reminder } from '@running-club/core';

import { createQueue } from '../queue';
import {
  eraseLedger,
  type Ledger,
  loadLedger,
  newLedger,
  saveLedger,
} from './ledger';
import type { NotificationContent, Notifier, PushGateway } from './types';

/** iOS keeps no more pending notifications than this. */
const MAX_TRIGGERS = 64;
/** iOS fires on the whole second, and notifee refuses a moment just past. */
const CLOCK_SLACK_MS = 1000;

const isDue = (dueAt: number) => dueAt <= Date.now() + CLOCK_SLACK_MS;

const isSilenced = ({ prefs }: Ledger, kind: string) =>
  (kind === 'reminder' && !prefs.reminders) ||
  (kind === 'update' && !prefs.updates);

export function createLocalGateway(
  notifier: Notifier,
): Omit<PushGateway, 'onMessage'> {
  const inTurn = createQueue();
  /** The latest list, kept for when permission or preferences come to allow it. */
  let wanted: Reminder[] | undefined;
  /**
   * Triggers as set since the app started. Each is set afresh once per start,
   * since a force stop or a page reload silently disarms it.
   */
  const armed = new Map<string, string>();

  const isPermitted = async () => (await notifier.permission()) === 'granted';

  /** Triggers fire while the app is closed: one that is due and gone was shown. */
  async function noteFiredTriggers(ledger: Ledger) {
    const pending = new Set(await notifier.pendingIds());
    for (const [id, dueAt] of Object.entries(ledger.triggers)) {
      if (!pending.delete(id)) {
        forgetTrigger(ledger, id);
        if (isDue(dueAt)) {
          ledger.shown.push(id);
        }
      }
    }
    // Left by a run that was killed before it could save the ledger.
    for (const id of pending) {
      await notifier.cancelTrigger(id);
    }
  }

  function forgetTrigger(ledger: Ledger, id: string) {
    delete ledger.triggers[id];
    armed.delete(id);
  }

  async function dropTrigger(ledger: Ledger, id: string) {
    if (id in ledger.triggers) {
      await notifier.cancelTrigger(id);
      forgetTrigger(ledger, id);
    }
  }

  async function setTrigger(ledger: Ledger, reminder: Reminder) {
    const version = JSON.stringify(reminder);
    if (armed.get(reminder.id) !== version) {
      await notifier.setTrigger(reminder);
      ledger.triggers[reminder.id] = reminder.dueAt;
      armed.set(reminder.id, version);
    }
  }

  async function showOnce(ledger: Ledger, content: NotificationContent) {
    if (ledger.shown.includes(content.id)) {
      return;
    }
    await dropTrigger(ledger, content.id);
    // Counted even when not permitted, or a later yes would bring a backlog.
    if (await isPermitted()) {
      await notifier.display(content);
    }
    ledger.shown.push(content.id);
  }

  async function alignTriggers(ledger: Ledger) {
    const allowed = ledger.prefs.reminders && (await isPermitted());
    const reminders = allowed ? wanted : [];
    if (!reminders) {
      // No list yet since the start; the last run's triggers stand.
      return;
    }

    const upcoming = reminders
      .filter(({ id, dueAt }) => !isDue(dueAt) && !ledger.shown.includes(id))
      .sort((a, b) => a.dueAt - b.dueAt)
      .slice(0, MAX_TRIGGERS);

    for (const id of Object.keys(ledger.triggers)) {
      const reminder = reminders.find(candidate => candidate.id === id);
      if (reminder && isDue(reminder.dueAt)) {
        // An inexact alarm is running late.
        await showOnce(ledger, reminder);
      } else if (!reminder || !upcoming.includes(reminder)) {
        await dropTrigger(ledger, id);
      }
    }
    for (const reminder of upcoming) {
      await setTrigger(ledger, reminder);
    }
  }

  /** Read afresh each time, because another browser tab may have written it. */
  const withLedger = (change: (ledger: Ledger) => Promise<void>) =>
    inTurn(async () => {
      const ledger = await loadLedger();
      if (!ledger) {
        return;
      }
      try {
        await noteFiredTriggers(ledger);
        await change(ledger);
      } finally {
        await saveLedger(ledger);
      }
    });

  return {
    registerDevice: account =>
      inTurn(async () => {
        if (account !== (await loadLedger())?.account) {
          wanted = undefined;
          armed.clear();
          await notifier.clear();
          await (account ? saveLedger(newLedger(account)) : eraseLedger());
        }
        if (account) {
          await notifier.prepare();
        }
      }),

    setPrefs: (reminders, updates) =>
      withLedger(ledger => {
        ledger.prefs = { reminders, updates };
        return alignTriggers(ledger);
      }),

    schedule: reminders =>
      withLedger(ledger => {
        wanted = reminders;
        return alignTriggers(ledger);
      }),

    show: message =>
      withLedger(async ledger => {
        if (!isSilenced(ledger, message.kind)) {
          await showOnce(ledger, message);
        }
      }),

    async requestPermission() {
      const permission = await notifier.requestPermission();
      await withLedger(alignTriggers);
      return permission;
    },

    permission: notifier.permission,
    openSettings: notifier.openSettings,
  };
}
