// notifee's own constants and argument checks, which load without a phone.
import * as general from '@notifee/react-native/dist/types/Notification';
import * as android from '@notifee/react-native/dist/types/NotificationAndroid';
import * as triggers from '@notifee/react-native/dist/types/Trigger';

export { default as validateNotification } from '@notifee/react-native/dist/validators/validateNotification';
export { default as validateTrigger } from '@notifee/react-native/dist/validators/validateTrigger';

export const enums = { ...general, ...android, ...triggers };
