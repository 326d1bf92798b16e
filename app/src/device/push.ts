import { createLocalGateway } from './notifications/localGateway';
import { notifier } from './notifications/notifier';
import { createTapRelay } from './notifications/tapRelay';
import type { PushGateway } from './notifications/types';

export type {
  NotificationPermission,
  OpenedMessage,
  PushGateway,
  PushMessage,
} from './notifications/types';

const taps = createTapRelay(notifier);

/** Call as the app starts, so that a tap made while it was closed is kept. */
export const listenForNotificationTaps = taps.start;

/** The shipped gateway: no vendor, everything is shown by the device itself. */
export const pushGateway: PushGateway = {
  ...createLocalGateway(notifier),
  onMessage: taps.subscribe,
};
