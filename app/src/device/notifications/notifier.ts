import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { reportCrash } from '../crashReports';
import { storage } from '../storage';
import type {
  NotificationContent,
  NotificationPermission,
  Notifier,
} from './types';

const CHANNEL_ID = 'club';
const ASKED_KEY = 'notifications.v1.asked';
/** Android 13, the first to ask before an app may notify. */
const FIRST_ASKING_ANDROID = 33;

/** Android renders titles and bodies as HTML; iOS shows them as they are. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\r?\n/g, '<br>')
    : text;
}

function toNotification(content: NotificationContent): Notification {
  const body = asPlainText(content.body);
  return {
    id: content.id,
    title: asPlainText(content.title),
    body,
    data: content.sessionId ? { sessionId: content.sessionId } : {},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: '#3d7a22',
      // Without this, a tap does not open the app.
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

async function permission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android says "denied" before it has asked, too.
  const canStillAsk =
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_ASKING_ANDROID &&
    !(await storage.get(ASKED_KEY));
  return canStillAsk ? 'undecided' : 'denied';
}

export const notifier: Notifier = {
  permission,

  async requestPermission() {
    await notifee.requestPermission();
    await storage.set(ASKED_KEY, 'yes');
    return permission();
  },

  openSettings() {
    const opening =
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    opening.catch(reportCrash);
  },

  async prepare() {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Reminders and club updates',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  },

  async display(content) {
    await notifee.displayNotification(toNotification(content));
  },

  async setTrigger(reminder) {
    await notifee.createTriggerNotification(toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.dueAt,
      // Wakes a dozing phone, yet needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancelTrigger: id => notifee.cancelTriggerNotification(id),
  pendingIds: () => notifee.getTriggerNotificationIds(),
  clear: () => notifee.cancelAllNotifications(),

  onTap(listener) {
    function report(notification?: Notification) {
      if (notification?.id) {
        const sessionId = notification.data?.sessionId;
        listener({
          id: notification.id,
          ...(typeof sessionId === 'string' && { sessionId }),
        });
      }
    }
    async function onEvent({ type, detail }: Event) {
      if (type === EventType.PRESS) {
        report(detail.notification);
      }
    }

    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => report(initial?.notification), reportCrash);
    }
  },
};
