import { validateNotification, validateTrigger, enums } from './notifeeRules';
import { emit, lasting, listen } from './lasting';

const state = lasting('notifications', () => ({
  /** 'granted', 'denied' or 'undecided'. */
  permission: 'granted',
  /** What the runner will answer when asked. */
  answer: 'granted',
  /** Pending triggers by id: `{ notification, dueAt }`. */
  scheduled: new Map(),
  /** Every notification that was ever shown, in order. */
  shown: [],
  /** The ids still in the tray. */
  tray: new Set(),
  launchedBy: null,
}));

function display(notification) {
  if (state.permission === 'granted') {
    state.shown.push(notification);
    state.tray.add(notification.id);
  }
}

export const notifications = Object.assign(state, {
  /** Fires the triggers due by `now`, as the system does with the app closed. */
  fireDue(now = Date.now()) {
    for (const [id, { notification, dueAt }] of state.scheduled) {
      if (dueAt <= now) {
        state.scheduled.delete(id);
        display(notification);
      }
    }
  },

  tap(id) {
    const notification = state.shown.find(shown => shown.id === id);
    state.tray.delete(id);
    if (state.listeners.size === 0) {
      state.launchedBy = { notification };
    }
    return emit(state, {
      type: enums.EventType.PRESS,
      detail: { notification },
    });
  },
});

const { AUTHORIZED, DENIED, NOT_DETERMINED } = enums.AuthorizationStatus;
const STATUS = {
  granted: AUTHORIZED,
  denied: DENIED,
  undecided: NOT_DETERMINED,
};

const notifee = {
  createChannel: async ({ id }) => id,
  openNotificationSettings: async () => {},
  getNotificationSettings: async () => ({
    authorizationStatus: STATUS[state.permission],
  }),
  async requestPermission() {
    if (state.permission === 'undecided') {
      state.permission = state.answer;
    }
    return notifee.getNotificationSettings();
  },

  async displayNotification(notification) {
    validateNotification(notification);
    display(notification);
  },
  async createTriggerNotification(notification, trigger) {
    validateNotification(notification);
    const { timestamp: dueAt, alarmManager } = validateTrigger(trigger);
    state.scheduled.set(notification.id, { notification, dueAt, alarmManager });
  },
  getTriggerNotificationIds: async () => [...state.scheduled.keys()],
  cancelTriggerNotification: async id => state.scheduled.delete(id),
  async cancelAllNotifications() {
    state.scheduled.clear();
    state.tray.clear();
  },

  // A launching tap is both an event and the initial notification.
  onForegroundEvent(listener) {
    if (state.launchedBy) {
      listener({ type: enums.EventType.PRESS, detail: state.launchedBy });
    }
    const stop = listen(state, listener);
    Promise.resolve().then(() => (state.launchedBy = null));
    return stop;
  },
  onBackgroundEvent: () => {},
  getInitialNotification: async () => state.launchedBy,
};

export const library = { default: notifee, ...enums };
