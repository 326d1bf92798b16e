import type {
  NotificationContent,
  NotificationPermission,
  Notifier,
  OpenedMessage,
} from './types';

/** Timers die with the page, so what has yet to fire is also kept in storage. */
const PENDING_KEY = 'notifications.v1.pending';
/** A longer delay overflows, and setTimeout fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const onDisplay = new Set<Notification>();
let tapListener: ((message: OpenedMessage) => void) | undefined;

const readPending = () =>
  new Set(localStorage.getItem(PENDING_KEY)?.split('\n').filter(Boolean));

const writePending = (ids: Set<string>) =>
  localStorage.setItem(PENDING_KEY, [...ids].join('\n'));

/** False if it was not pending: another tab has fired or cancelled it. */
function removeTrigger(id: string): boolean {
  clearTimeout(timers.get(id));
  timers.delete(id);
  const pending = readPending();
  const wasPending = pending.delete(id);
  writePending(pending);
  return wasPending;
}

function display({ id, title, body, sessionId }: NotificationContent) {
  try {
    const notification = new Notification(title, { body, tag: id });
    onDisplay.add(notification);
    notification.onclose = () => onDisplay.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListener?.({ id, sessionId });
    };
  } catch {
    // Phone browsers notify only from a service worker. The inbox has it.
  }
}

async function permission(): Promise<NotificationPermission> {
  const answer = window.Notification?.permission ?? 'denied';
  return answer === 'default' ? 'undecided' : answer;
}

export const notifier: Notifier = {
  permission,

  async requestPermission() {
    await window.Notification?.requestPermission();
    return permission();
  },

  /** Browsers have no channels to create. */
  prepare: async () => {},

  display: async content => display(content),

  async setTrigger(reminder) {
    removeTrigger(reminder.id);
    const delay = reminder.dueAt - Date.now();
    const fire = () => removeTrigger(reminder.id) && display(reminder);
    writePending(readPending().add(reminder.id));
    if (delay <= MAX_DELAY_MS) {
      timers.set(reminder.id, setTimeout(fire, delay));
    }
  },

  async cancelTrigger(id) {
    removeTrigger(id);
  },

  pendingIds: async () => [...readPending()],

  async clear() {
    readPending().forEach(removeTrigger);
    onDisplay.forEach(notification => notification.close());
    localStorage.removeItem(PENDING_KEY);
  },

  onTap(listener) {
    tapListener = listener;
  },
};
